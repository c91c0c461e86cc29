import type { ReactElement } from 'react';
import { createRandom, createRange, getPolarPoint } from '../core/geometry';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';

const CONFETTI_COLORS = [PALETTE.gold, PALETTE.pink, PALETTE.green, PALETTE.sky, PALETTE.violet];

/** Pieces along the upper half of a ring of `radius` around the origin. */
export function Confetti({ radius, ...transform }: TransformProps & { radius: number }): ReactElement {
  const random = createRandom(radius);
  return (
    <Group {...transform}>
      {createRange(15).map((index) => (
        <Group
          key={index}
          {...getPolarPoint(radius * (index % 2 === 0 ? 1 : 0.82), 150 + index * 17)}
          rotation={random() * 180}
        >
          <rect x={-4.5} y={-2} width={9} height={4} rx={2} fill={CONFETTI_COLORS[index % CONFETTI_COLORS.length]} />
        </Group>
      ))}
    </Group>
  );
}
