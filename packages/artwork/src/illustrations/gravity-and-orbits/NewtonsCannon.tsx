import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Person } from '../../parts/characters/Person';
import { ISAAC_NEWTON } from '../../parts/characters/person-presets';
import { SceneFrame } from '../../parts/core/frames';
import { getPolarPoint } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space, Sparkle } from '../../parts/core/sky';
import { Sphere } from '../../parts/core/Sphere';
import { OrbitPath } from '../../parts/diagram/OrbitPath';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { DottedTrail } from '../../parts/spacecraft/effects';

const ORBIT_RADIUS = 146;

function Cannon(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Glow x={34} radius={30} color={PALETTE.gold} />
      <Sparkle x={38} y={0} radius={13} color={PALETTE.gold} />
      <ShadedShape path="M-16-11 24-7V-9H30V9H24V7L-16 11A11 11 0 0 1-16-11Z" color={PALETTE.midMetal} depth={3} />
      <circle cx={-4} cy={11} r={10} fill="#7A4A3A" stroke={PALETTE.orange} strokeWidth={3.5} />
      <path d="M-4 2V20M-13 11H5" stroke={PALETTE.orange} strokeWidth={2} />
    </Group>
  );
}

export function NewtonsCannon(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={75} tone="blue" />
      <Group x={200} y={278}>
        <OrbitPath
          x={0}
          y={0}
          radius={ORBIT_RADIUS}
          radiusY={ORBIT_RADIUS}
          color={PALETTE.green}
          width={3}
          opacity={1}
        />
        <ShadedShape path="M-44-80-14-126H8L44-80Z" color={PALETTE.violet} depth={8}>
          <path d="M-30-128H30V-108L10-112 0-104-10-113-30-106Z" fill={PALETTE.white} />
        </ShadedShape>
        <Earth radius={94} longitude={10} />
        <DottedTrail path="M30-146Q66-136 68-76" color={PALETTE.coral} />
        <DottedTrail path="M30-146C130-126 146-20 92 36" color={PALETTE.gold} />
        <Sphere x={68} y={-76} radius={8} color={PALETTE.coral} />
        <Sphere x={92} y={36} radius={8} color={PALETTE.gold} />
        <Sphere {...getPolarPoint(ORBIT_RADIUS, 205)} radius={11} color={PALETTE.green} />
        {[110, 180, 320].map((rotation) => (
          <Group key={rotation} rotation={rotation}>
            <path d={`M-6 ${-ORBIT_RADIUS - 7}l9 7-9 7`} fill="none" stroke={PALETTE.green} strokeWidth={4} />
          </Group>
        ))}
        <Cannon y={-ORBIT_RADIUS} />
      </Group>
      <Person x={42} y={470} scale={1.05} pose="point" {...ISAAC_NEWTON} />
    </SceneFrame>
  );
}
