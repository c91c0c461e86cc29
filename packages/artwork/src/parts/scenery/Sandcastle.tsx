import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';
import { ShadedShape } from './ShadedShape';

/** 88 × 92 units, with the origin at the center of its base. */
export function Sandcastle(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M0-66V-92" fill="none" stroke="#8A5240" strokeWidth={2} />
      <path d="M1-92 20-85 1-78Z" fill={PALETTE.coral} />
      <ShadedShape
        path="M-44 0-40-48h7v7h7v-7h7v20h5V-68h7v7h4v-7h6v7h4v-7h7V-28h5V-48h7v7h7v-7h7L44 0Z"
        color="#F2B155"
        depth={3}
      >
        <path d="M-8 0V-14a8 8 0 0 1 16 0V0Z" fill="#B0703F" />
        <path d="M0-48v6M-30-28v5M30-28v5" fill="none" stroke="#B0703F" strokeWidth={5} />
      </ShadedShape>
    </Group>
  );
}
