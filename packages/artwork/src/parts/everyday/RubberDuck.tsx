import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';
import { ShadedShape } from '../scenery/ShadedShape';

/** Faces right, about 100 × 85 units around the origin. */
export function RubberDuck(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M34-28Q48-24 56-27 54-12 34-14Z" fill={PALETTE.orange} />
      <ShadedShape path="M-46-10Q-26 4-2-6A23 23 0 1 1 30-4C52 14 40 40 0 40S-50 16-46-10Z" color="#FFD63D" />
      <path d="M-24 10Q-4 4 14 12 10 30-8 27T-24 10Z" fill="#F5AE2E" />
      <circle cx={23} cy={-28} r={3.6} fill={PALETTE.navy} />
      <circle cx={24} cy={-29} r={1.2} fill={PALETTE.white} />
    </Group>
  );
}
