import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Moon } from '../../parts/bodies/Moon';
import { Pluto } from '../../parts/bodies/Pluto';
import { Tycho } from '../../parts/characters/Tycho';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import type { BodyProps } from '../../parts/core/Sphere';
import { Arrow } from '../../parts/diagram/Arrow';
import { ShadedShape } from '../../parts/scenery/ShadedShape';

const UNITS_PER_KM = 0.018;
const RULER_Y = 358;

function getPlacement(x: number, radiusKm: number): BodyProps {
  const radius = radiusKm * UNITS_PER_KM;
  return { x, y: RULER_Y - radius, radius };
}

export function TinyPluto(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={622} tone="blue" />
      <Earth {...getPlacement(130, 6378)} longitude={20} />
      <Moon {...getPlacement(278, 1737)} />
      <Pluto {...getPlacement(354, 1188)} />
      <Group y={RULER_Y}>
        <ShadedShape path="M8 0H392V56H8Z" color={PALETTE.gold} depth={6} />
        {createRange(38).map((index) => (
          <path
            d={`M${15 + index * 10} 1v${index % 5 === 0 ? 17 : 9}`}
            fill="none"
            stroke="#A8642E"
            strokeWidth={2}
            key={index}
          />
        ))}
      </Group>
      <Tycho x={326} y={206} scale={0.48} rotation={12} pose="think" />
      <Arrow from={{ x: 346, y: 268 }} to={{ x: 353, y: 300 }} bend={4} color={PALETTE.gold} width={3} />
    </SceneFrame>
  );
}
