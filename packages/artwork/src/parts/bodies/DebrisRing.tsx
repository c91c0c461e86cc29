import type { ReactElement } from 'react';
import { createRandom, createRange, getPolarPoint } from '../core/geometry';
import { Group, type TransformProps } from '../core/Group';

type DebrisRingProps = TransformProps & {
  innerRadius: number;
  outerRadius: number;
  aspectRatio?: number;
  count: number;
  maxRadius: number;
  color: string;
};

/** A belt of dots around the origin. `aspectRatio` is its height over its width. */
export function DebrisRing({
  innerRadius,
  outerRadius,
  aspectRatio = 1,
  count,
  maxRadius,
  color,
  ...transform
}: DebrisRingProps): ReactElement {
  const random = createRandom(count);
  return (
    <Group {...transform}>
      {createRange(count).map((index) => {
        const { x, y } = getPolarPoint(innerRadius + random() * (outerRadius - innerRadius), random() * 360);
        return (
          <circle
            key={index}
            cx={x}
            cy={y * aspectRatio}
            r={maxRadius * (0.3 + 0.7 * random() ** 3)}
            fill={color}
            fillOpacity={0.5 + random() * 0.5}
          />
        );
      })}
    </Group>
  );
}
