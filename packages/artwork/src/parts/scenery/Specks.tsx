import type { ReactElement } from 'react';
import { createRandom, createRange } from '../core/geometry';
import { PALETTE } from '../core/palette';

type SpecksProps = {
  seed: number;
  x?: number;
  y: number;
  width?: number;
  height: number;
  count?: number;
  maxRadius?: number;
  color?: string;
};

/** Scatters dots over the rectangle whose upper left corner is at `x` and `y`. */
export function Specks({
  seed,
  x = 0,
  y,
  width = 400,
  height,
  count = 60,
  maxRadius = 2,
  color = PALETTE.white,
}: SpecksProps): ReactElement {
  const random = createRandom(seed);
  return (
    <g fill={color}>
      {createRange(count).map((index) => (
        <circle
          key={index}
          cx={x + random() * width}
          cy={y + random() * height}
          r={maxRadius * (0.3 + random() * 0.7)}
          fillOpacity={0.3 + random() * 0.6}
        />
      ))}
    </g>
  );
}
