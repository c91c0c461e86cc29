import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Sun } from '../../parts/bodies/Sun';
import { Mottling } from '../../parts/bodies/surface';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space, Sparkle } from '../../parts/core/sky';
import { Sphere } from '../../parts/core/Sphere';

const ZONES = [
  { radius: 362, color: '#1FB596' },
  { radius: 206, color: '#F0603F' },
];

function DryEarth(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path
        d="M-16-46q-7-8 0-15t0-15M2-50q-7-8 0-15t0-15M20-45q-7-8 0-15t0-13"
        fill="none"
        stroke="#FFE9D0B0"
        strokeWidth={3.5}
      />
      <Sphere radius={36} color="#E0A05A" lightAngle={190}>
        <Mottling seed={2} count={14} maxRadius={24} color="#B8683C" />
        <path
          d="M-80-20-40-10-20-44 10-50M-40-10-24 26-50 60M-24 26 20 16 44-20 84-24M20 16 40 62"
          fill="none"
          stroke="#8A4234"
          strokeWidth={5}
        />
      </Sphere>
    </Group>
  );
}

function FrozenEarth(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-22 26-17 48-10 32-3 58 4 34 12 50 20 28Z" fill="#BFE6FF" />
      <Earth radius={36} lightAngle={190} hasClouds={false} />
      <circle r={36} fill="#E6F6FF" opacity={0.76} />
    </Group>
  );
}

function Snowflake(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      {[0, 60, 120].map((rotation) => (
        <Group key={rotation} rotation={rotation}>
          <path d="M0-11V11M-3-9 0-6 3-9M-3 9 0 6 3 9" fill="none" stroke="#CFEFFF" strokeWidth={1.6} />
        </Group>
      ))}
    </Group>
  );
}

export function JustRight(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={15} tone="blue" />
      {ZONES.map(({ radius, color }) => (
        <Gradient key={radius} colors={[color, color, `${color}70`]} direction="radial">
          <circle cx={-56} cy={260} r={radius} />
        </Gradient>
      ))}
      <Sun x={-56} y={260} radius={98} />
      <DryEarth x={100} y={262} />
      <Glow x={228} y={260} radius={110} color="#D6FFE0" />
      <Earth x={228} y={260} radius={62} lightAngle={190} />
      <path d="M228 184C198 164 214 144 228 159 242 144 258 164 228 184Z" fill={PALETTE.pink} />
      <Sparkle x={190} y={182} radius={7} />
      <Sparkle x={266} y={176} radius={5} />
      <FrozenEarth x={353} y={262} />
      <Snowflake x={340} y={196} />
      <Snowflake x={374} y={172} scale={0.7} />
      <Snowflake x={352} y={394} scale={0.9} />
    </SceneFrame>
  );
}
