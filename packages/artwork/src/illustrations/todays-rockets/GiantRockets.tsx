import type { ReactElement } from 'react';
import { Moon } from '../../parts/bodies/Moon';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { CloudBank } from '../../parts/rockets/CloudBank';
import { Sls } from '../../parts/rockets/Sls';
import { Starship } from '../../parts/rockets/Starship';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Bus } from '../../parts/scenery/vehicles';

const UNITS_PER_METER = 2.3;
const PATINA = '#6FD6BC';

/** 93 units from the ground to the torch, one unit per meter. */
function StatueOfLiberty(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <ShadedShape
        path="M-24 0V-9H-16V-19H-10L-8-42H-9.500V-45H-6V-47H6V-45H9.500V-42H8L10-19H16V-9H24V0Z"
        color="#E3C3A8"
        depth={2.5}
      >
        <path d="M-4-38v7M0-38v7M4-38v7M-14-18H14M-22-8H22" stroke="#9A7A90" strokeWidth={1.4} />
      </ShadedShape>
      <Glow x={-6} y={-91} radius={12} color={PALETTE.gold} />
      <path d="M-3-73-5.5-80-6-87" fill="none" stroke={PATINA} strokeWidth={2.6} />
      <path d="M-8-88H-4" stroke={PATINA} strokeWidth={1.4} />
      <path d="M-6-88.500Q-9-90-5.5-93-3.5-90-6-88.500Z" fill={PALETTE.gold} />
      <ShadedShape path="M-6-47-4.5-73Q0-77 4.5-73L6-47Z" color={PATINA} depth={1.6}>
        <path d="M4-73Q1-65-5-62M4-66Q1-58-5-56M-1-56V-48M2.5-58V-48" fill="none" stroke="#369A98" strokeWidth={0.6} />
      </ShadedShape>
      <path d="M4.5-71 8.5-70 7-63 3.2-64Z" fill="#A5F0DA" />
      <Group y={-78}>
        <circle r={2.7} fill={PATINA} />
        {createRange(7).map((index) => (
          <path key={index} d="M-.6-2.4 0-6 .6-2.400Z" fill={PATINA} transform={`rotate(${index * 24 - 72})`} />
        ))}
      </Group>
    </Group>
  );
}

export function GiantRockets(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#0F1A5C', '#2A49B0', '#7C8AE8']} />
      <Starfield seed={81} height={330} starCount={70} />
      <Group x={256} y={226}>
        <Moon radius={138} phase={0.5} />
        <circle r={138} fill={PALETTE.blue} fillOpacity={0.42} />
      </Group>
      <CloudBank y={358} seed={12} colors={['#8F9AEE', '#4A4FB8']} />
      <rect y={396} width={400} height={44} fill={PALETTE.indigo} />
      <path d="M0 397H400" stroke={PALETTE.darkMetal} strokeWidth={3} />
      {[204, 320].map((x) => (
        <Glow key={x} x={x} y={380} radius={64} color={PALETTE.cream} opacity={0.5} />
      ))}
      <StatueOfLiberty x={82} y={396} scale={UNITS_PER_METER} />
      <Sls x={204} y={396} scale={UNITS_PER_METER} />
      <Starship x={320} y={396} scale={UNITS_PER_METER} />
      <Bus x={264} y={396} scale={0.17} />
    </SceneFrame>
  );
}
