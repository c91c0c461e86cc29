import type { ReactElement } from 'react';
import { createRandom, createRange, getPolarPoint, type Point } from '../core/geometry';
import { Group } from '../core/Group';
import { Glow } from '../core/paint';
import { PALETTE } from '../core/palette';

const SAMPLE_COUNT = 30;

/** `curve` is a quadratic Bézier curve. The stream narrows from `start` to `end`. */
type GasStreamProps = { curve: [start: Point, control: Point, end: Point]; color: string; hasStars?: boolean };

export function GasStream({ curve: [start, control, end], color, hasStars }: GasStreamProps): ReactElement {
  const random = createRandom(end.x + end.y);
  return (
    <g>
      {createRange(SAMPLE_COUNT).map((index) => {
        const progress = index / (SAMPLE_COUNT - 1);
        const getCoordinate = (axis: keyof Point): number =>
          (1 - progress) ** 2 * start[axis] + 2 * progress * (1 - progress) * control[axis] + progress ** 2 * end[axis];
        const radius = (46 - progress * 30) * (0.8 + random() * 0.5);
        return (
          <Group key={index} x={getCoordinate('x')} y={getCoordinate('y')}>
            <Glow x={random() * 10 - 5} y={random() * 10 - 5} radius={radius} color={color} opacity={0.34} />
            {hasStars &&
              createRange(5).map((starIndex) => (
                <circle
                  key={starIndex}
                  {...getPolarPoint(random() * radius * 0.6, random() * 360)}
                  r={0.4 + random()}
                  fill={PALETTE.cream}
                />
              ))}
          </Group>
        );
      })}
    </g>
  );
}
