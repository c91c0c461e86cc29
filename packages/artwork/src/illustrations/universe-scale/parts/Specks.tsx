import type { ReactElement } from 'react';
import { scatterPoints } from '../../../parts/bodies/shapes';

type SpecksProps = {
  count: number;
  radius: number;
  innerRadius?: number;
  speckRadius: number;
  color: string;
  seed?: number;
};

/** Dots spread over a disc. Those within `innerRadius` are left out of `count`. */
export function Specks({ count, radius, innerRadius = 0, speckRadius, color, seed = 1 }: SpecksProps): ReactElement {
  const points = scatterPoints(seed, count, radius).filter(({ x, y }) => Math.hypot(x, y) >= innerRadius);
  return (
    <g fill={color}>
      {points.map(({ x, y, weight }) => (
        <circle key={x} cx={x} cy={y} r={speckRadius * (0.5 + weight / 2)} />
      ))}
    </g>
  );
}
