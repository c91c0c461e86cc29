import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';

/** A spoked wheel of radius 13 around the origin. */
export function RoverWheel(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <circle r={12} fill={PALETTE.indigo} />
      <circle r={12} fill="none" stroke={PALETTE.indigo} strokeWidth={2} strokeDasharray="0.8 3.9" />
      <circle r={8.5} fill="none" stroke={PALETTE.darkMetal} strokeWidth={1.6} />
      <path d="M0-8V8M-7-4L7 4M-7 4L7-4" stroke={PALETTE.darkMetal} strokeWidth={1.3} />
      <circle r={3.4} fill={PALETTE.lightMetal} />
    </Group>
  );
}
