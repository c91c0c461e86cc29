import type { ReactElement } from 'react';
import { createRange } from '../../../parts/core/geometry';

type HaloProps = { x: number; y: number; radius: number; color: string };

/** Stepped rings of light that start at `radius`, in the style of a screen print. */
export function Halo({ x, y, radius, color }: HaloProps): ReactElement {
  return (
    <g fill={color} fillOpacity={0.07}>
      {createRange(5).map((index) => (
        <circle key={index} cx={x} cy={y} r={radius + index * 30} />
      ))}
    </g>
  );
}
