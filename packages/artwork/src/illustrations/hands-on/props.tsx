import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Person } from '../../parts/characters/Person';
import { ISAAC_NEWTON } from '../../parts/characters/person-presets';
import { Frame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { House } from '../../parts/scenery/buildings';
import { ShadedShape } from '../../parts/scenery/ShadedShape';

const HAND_PATH =
  'M17 9a5.5 5.5 0 0 1 11 0V24a5 5 0 0 1 9 2 5 5 0 0 1 9 3 4.5 4.5 0 0 1 8 3V44Q54 59 39 59H31Q23 59 18 52L7 38A5 5 0 0 1 14 32L17 35Z';

export function PointingHand(): ReactElement {
  return (
    <Frame width={62} height={62} density={4}>
      <path d={HAND_PATH} fill={PALETTE.deepShadow} stroke={PALETTE.deepShadow} strokeWidth={5} opacity={0.6} />
      <ShadedShape path={HAND_PATH} color={PALETTE.white} depth={4} />
      <path d="M28 26v8M37 28v7M46 31v5" stroke={PALETTE.midMetal} strokeWidth={1.6} />
    </Frame>
  );
}

export function Pail(): ReactElement {
  return (
    <Frame width={80} height={80}>
      <Group x={40} y={42}>
        {[-14, 14, 0].map((x) => (
          <Earth key={x} x={x} y={x === 0 ? -25 : -21} radius={10.5} longitude={x * 5} hasClouds={false} />
        ))}
        <ShadedShape path="M-25-18H25L20 20Q19 25 14 25H-14Q-19 25-20 20Z" color={PALETTE.coral} />
        <rect x={-28} y={-21} width={56} height={8} rx={4} fill="#FFB0A3" />
      </Group>
    </Frame>
  );
}

/** Earth has a radius of 86, and the barrel is 110 from its center. */
export function CannonOnEarth(): ReactElement {
  return (
    <Frame width={260} height={260}>
      <Group x={130} y={130}>
        <ShadedShape path="M-48-70-26-98H-4L20-82Z" color={PALETTE.violet} depth={6}>
          <path d="M-40-100H10V-90L-8-93-15-89-22-93-40-88Z" fill={PALETTE.white} />
        </ShadedShape>
        <Earth radius={86} longitude={10} />
        <Group x={-14} y={-110}>
          <ShadedShape path="M-16-10 14-7V7L-16 10A10 10 0 0 1-16-10Z" color={PALETTE.midMetal} depth={3} />
          <rect x={11} y={-9} width={6} height={18} rx={3} fill={PALETTE.lightMetal} />
          <circle cx={-4} cy={7} r={7.5} fill="#7A4A3A" stroke={PALETTE.orange} strokeWidth={3} />
          <circle cx={-4} cy={7} r={2.4} fill={PALETTE.gold} />
        </Group>
      </Group>
    </Frame>
  );
}

export function IsaacNewton(): ReactElement {
  return (
    <Frame width={120} height={130}>
      <Person x={46} y={160} pose="point" {...ISAAC_NEWTON} />
    </Frame>
  );
}

export function LittleHouse(): ReactElement {
  return (
    <Frame width={60} height={60}>
      <House x={30} y={54} scale={0.55} isLit />
    </Frame>
  );
}
