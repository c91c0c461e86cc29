import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../../../parts/core/Group';
import { PALETTE } from '../../../parts/core/palette';

export function AxisRod({ halfLength, ...transform }: TransformProps & { halfLength: number }): ReactElement {
  return (
    <Group {...transform}>
      <path d={`M0 ${-halfLength}V${halfLength}`} fill="none" stroke={PALETTE.white} strokeWidth={4} />
      <circle cy={-halfLength} r={5.5} fill={PALETTE.coral} />
    </Group>
  );
}
