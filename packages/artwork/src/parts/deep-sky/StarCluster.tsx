import type { ReactElement } from 'react';
import { createRandom, createRange, getPolarPoint } from '../core/geometry';
import { Group } from '../core/Group';
import { PALETTE } from '../core/palette';
import type { BodyProps } from '../core/Sphere';

type StarClusterProps = BodyProps & { seed?: number; starCount?: number; colors?: string[]; maxStarRadius?: number };

/** Stars whose density rises toward the center. `maxStarRadius` is a percentage of `radius`. */
export function StarCluster({
  x,
  y,
  radius,
  seed = 1,
  starCount = 300,
  colors = [PALETTE.white, '#FFE6A8', '#BFE3FF'],
  maxStarRadius = 1.6,
}: StarClusterProps): ReactElement {
  const random = createRandom(seed);
  return (
    <Group x={x} y={y} scale={radius / 100}>
      {createRange(starCount).map((index) => {
        const point = getPolarPoint(100 * (1 - Math.sqrt(random())) ** 0.8, random() * 360);
        return (
          <circle
            key={index}
            cx={point.x}
            cy={point.y}
            r={maxStarRadius * (0.3 + 0.7 * random() ** 2)}
            fill={colors[index % colors.length]}
          />
        );
      })}
    </Group>
  );
}
