import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { getPolarPoint } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { Sphere } from '../../parts/core/Sphere';
import { GasStream } from '../../parts/deep-sky/GasStream';
import { Nebula } from '../../parts/deep-sky/Nebula';
import { Star } from '../../parts/deep-sky/Star';
import { Inset } from '../../parts/diagram/Inset';

const STAR_POSITIONS = [
  { x: 226, y: 240 },
  { x: 96, y: 184 },
  { x: 340, y: 350 },
];
const STRAND_ANGLES = [40, 120, 205, 300];

function GasStrands(): ReactElement {
  return (
    <g>
      {STAR_POSITIONS.map((position, index) => (
        <Group key={position.x} {...position} rotation={index * 14}>
          {STRAND_ANGLES.map((angle) => (
            <GasStream
              key={angle}
              curve={[{ x: 0, y: 0 }, getPolarPoint(100, angle - 18), getPolarPoint(200, angle + 8)]}
              color={index === 0 ? '#C75BE5' : '#7A55F0'}
            />
          ))}
        </Group>
      ))}
    </g>
  );
}

function HydrogenAtom(): ReactElement {
  return (
    <g>
      <Glow radius={46} color={PALETTE.sky} opacity={0.6} />
      <circle r={31} fill="none" stroke={PALETTE.cyan} strokeWidth={2} strokeDasharray="3 6" />
      <Sphere radius={12} color={PALETTE.coral} />
      <Sphere x={22} y={-22} radius={6} color={PALETTE.cyan} />
    </g>
  );
}

export function FirstStars(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#080826', '#1F0F52']} />
      <GasStrands />
      <Nebula x={226} y={240} radius={104} colors={['#4A2AB8', '#6A4AE5', '#4C8BFF', PALETTE.cyan]} />
      {STAR_POSITIONS.map((position, index) => (
        <Star key={position.x} {...position} radius={index === 0 ? 36 : 18} color="#6FC4FF" hasSpikes glowScale={2.8} />
      ))}
      <Inset x={82} y={346} radius={46} target={{ x: 162, y: 350 }}>
        <HydrogenAtom />
      </Inset>
    </SceneFrame>
  );
}
