import type { ReactElement } from 'react';
import { createRandom, createRange } from '../core/geometry';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';

type ParticleSprayProps = TransformProps & {
  innerRadius: number;
  outerRadius: number;
  spreadDegrees: number;
  count: number;
};

/** A fan of streaks that fly away from the origin, centered on the positive x axis. */
export function ParticleSpray({
  innerRadius,
  outerRadius,
  spreadDegrees,
  count,
  ...transform
}: ParticleSprayProps): ReactElement {
  const random = createRandom(count);
  return (
    <Group {...transform}>
      {createRange(count).map((index) => (
        <path
          key={index}
          transform={`rotate(${(random() - 0.5) * spreadDegrees})`}
          d={`M${innerRadius + random() * (outerRadius - innerRadius)} 0h${2 + random() * 11}`}
          stroke={index % 3 === 0 ? PALETTE.cream : PALETTE.gold}
          strokeWidth={1.5 + random() * 1.6}
          strokeOpacity={0.5 + random() * 0.5}
        />
      ))}
    </Group>
  );
}
