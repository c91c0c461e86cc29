import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';
import { ShadedShape } from '../scenery/ShadedShape';

/** About 36 × 44 units around the origin. */
export function Apple(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <ShadedShape path="M0-12C22-24 26 14 6 18H-6C-26 14-22-24 0-12Z" color="#FF4F5E" />
      <path d="M0-13Q0-28 14-26 12-15 0-13Z" fill={PALETTE.green} />
      <path d="M-12-4q1-5 5-6" stroke={PALETTE.white} strokeWidth={2.5} fill="none" />
    </Group>
  );
}
