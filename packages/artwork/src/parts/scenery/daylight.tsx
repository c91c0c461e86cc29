import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { Glow, Gradient } from '../core/paint';
import { PALETTE } from '../core/palette';

export const DAY_SKY_COLORS = ['#2F8FEF', '#6CCBFF', '#D3F4FF', '#FFF3D6'];

/** The Sun as seen from the ground, with a disc of radius 30. */
export function DaytimeSun(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Glow radius={120} color="#FFF0A8" opacity={0.9} />
      <circle r={50} fill="#FFF6C4" opacity={0.22} />
      <circle r={39} fill="#FFF6C4" opacity={0.4} />
      <Gradient colors={['#FFFDE8', '#FFEE94', '#FFD23F']} direction="radial">
        <circle r={30} />
      </Gradient>
    </Group>
  );
}

export function BirdFlock({ color = PALETTE.white, ...transform }: TransformProps & { color?: string }): ReactElement {
  return (
    <Group {...transform}>
      <path
        d="M0 0q7-7 13 1 6-8 13-3M32-18q5-5 10 1 4-6 10-3M42 10q4-4 8 1 3-5 8-2"
        fill="none"
        stroke={color}
        strokeWidth={2.2}
      />
    </Group>
  );
}
