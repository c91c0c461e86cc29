import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { Arrow } from '../../parts/diagram/Arrow';
import { Satellite } from '../../parts/spacecraft/Satellite';

const EARTH_RADIUS = 96;
const GRAVITY_RING_RADII = [270, 216, 174, 140];
const CHILDREN = [
  { skinTone: 'light', hairStyle: 'beanie', outfit: 'winter-coat', pose: 'wave', clothingColor: PALETTE.blue },
  { skinTone: 'tan', hairStyle: 'hijab', pose: 'cheer', clothingColor: PALETTE.cyan },
  { skinTone: 'dark', hairStyle: 'puffs', outfit: 'dress', pose: 'wave', clothingColor: PALETTE.gold },
  { skinTone: 'brown', hairStyle: 'cap', pose: 'cheer', clothingColor: PALETTE.green },
  { skinTone: 'light', hairStyle: 'ponytail', hairColor: PALETTE.orange, pose: 'jump', clothingColor: PALETTE.sky },
] as const;

export function DownIsInward(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#4A28A8', '#A040B0']} />
      {GRAVITY_RING_RADII.map((radius) => (
        <circle key={radius} cx={200} cy={272} r={radius} fill={PALETTE.pink} fillOpacity={0.17} />
      ))}
      <Satellite x={346} y={140} scale={0.4} rotation={40} />
      <Group x={200} y={272}>
        <Earth radius={EARTH_RADIUS} hasClouds={false} />
        <circle r={EARTH_RADIUS} fill={PALETTE.shadow} fillOpacity={0.2} />
        <Glow radius={36} color={PALETTE.gold} />
        <circle r={7} fill={PALETTE.cream} />
        {CHILDREN.map((child, index) => (
          <Group key={child.hairStyle} rotation={(index * 360) / CHILDREN.length}>
            <Person y={1 - EARTH_RADIUS} scale={0.72} {...child} />
            <Arrow from={{ x: 0, y: -82 }} to={{ x: 0, y: -26 }} color={PALETTE.gold} width={6} />
          </Group>
        ))}
      </Group>
    </SceneFrame>
  );
}
