import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';
import { ShadedShape } from '../scenery/ShadedShape';

/** 120 × 70 units, with the origin at the center of its base. */
export function HuygensLander(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-14-50V-66M16-50V-62" stroke={PALETTE.white} strokeWidth={5} />
      <ShadedShape path="M-54-24-38-52H38L54-24Z" color={PALETTE.lightMetal} />
      <ShadedShape path="M-60-26H60Q44 4 0 4T-60-26Z" color={PALETTE.gold} />
      <circle cx={16} cy={-38} r={7} fill={PALETTE.navy} />
    </Group>
  );
}
