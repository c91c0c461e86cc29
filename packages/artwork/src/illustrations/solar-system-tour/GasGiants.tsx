import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Jupiter } from '../../parts/bodies/Jupiter';
import { Saturn } from '../../parts/bodies/Saturn';
import { Tycho } from '../../parts/characters/Tycho';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { Space } from '../../parts/core/sky';

const JUPITER_RADIUS = 132;
const EARTH_COUNT = 11;
const EARTH_RADIUS = JUPITER_RADIUS / EARTH_COUNT;

export function GasGiants(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={35} tone="magenta" />
      <Saturn x={296} y={156} radius={45} tilt={16} />
      <Group x={150} y={300}>
        <Jupiter radius={JUPITER_RADIUS} />
        <path
          d={`M${EARTH_RADIUS - JUPITER_RADIUS} 0H${JUPITER_RADIUS - EARTH_RADIUS}`}
          fill="none"
          stroke="#2A167070"
          strokeWidth={31}
        />
        {createRange(EARTH_COUNT).map((index) => (
          <Earth
            key={index}
            x={(2 * index + 1) * EARTH_RADIUS - JUPITER_RADIUS}
            radius={EARTH_RADIUS}
            longitude={index * 20 - 100}
            hasClouds={false}
          />
        ))}
      </Group>
      <Tycho x={344} y={366} scale={0.34} rotation={-12} />
    </SceneFrame>
  );
}
