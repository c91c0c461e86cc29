import type { ReactElement } from 'react';
import { Astronaut } from '../../parts/characters/Astronaut';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { EarthHorizon } from '../../parts/spacecraft/EarthHorizon';
import { SolarWing, Truss } from '../../parts/spacecraft/hardware';

function Wrench(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M0 22V-8" stroke={PALETTE.lightMetal} strokeWidth={8} />
      <path d="M-7-24C-18-4 18-4 7-24" fill="none" stroke={PALETTE.lightMetal} strokeWidth={7} />
      <path d="M0 8V22" stroke={PALETTE.coral} strokeWidth={9} />
    </Group>
  );
}

export function Tether(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={19} tone="blue" />
      <EarthHorizon x={200} y={310} rotation={8} />
      {[340, 384].map((x) => (
        <SolarWing
          key={x}
          x={x}
          y={380}
          rotation={-86}
          length={320}
          width={40}
          panelCount={8}
          colors={[PALETTE.gold, '#D9702E']}
        />
      ))}
      <Group x={-10} y={416} rotation={-6}>
        <rect y={-22} width={430} height={44} fill={PALETTE.indigo} />
        <Truss length={430} width={40} />
      </Group>
      <path
        d="M104 276C20 300 110 350 56 388M262 318C190 330 220 360 186 376"
        fill="none"
        stroke={PALETTE.gold}
        strokeWidth={4.5}
      />
      {[
        { x: 56, y: 390 },
        { x: 186, y: 376 },
      ].map(({ x, y }) => (
        <circle key={x} cx={x} cy={y} r={8} fill="none" stroke={PALETTE.coral} strokeWidth={4} />
      ))}
      <path d="M170 244Q210 230 198 184" fill="none" stroke={PALETTE.gold} strokeWidth={2} />
      <Wrench x={208} y={164} rotation={26} />
      <Astronaut x={92} y={334} rotation={12} scale={1.35} pose="float" />
      <Astronaut x={276} y={366} rotation={-8} scale={1.1} pose="wave" isMirrored stripeColor={PALETTE.blue} />
    </SceneFrame>
  );
}
