import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';
import { ShadedShape } from './ShadedShape';

/** 100 high, with the origin at the center of its waterline. */
export function Sailboat(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M0-14V-98" fill="none" stroke="#8A5240" strokeWidth={3} />
      <path d="M1-99 20-93 1-87Z" fill={PALETTE.coral} />
      <ShadedShape path="M4-86Q40-58 40-22H4Z" color={PALETTE.white}>
        <path d="M0-56H44V-46H0ZM0-38H44V-29H0Z" fill={PALETTE.coral} />
      </ShadedShape>
      <path d="M-4-80Q-30-52-38-22H-4Z" fill={PALETTE.gold} />
      <ShadedShape path="M-44-17H48Q42 2 28 3H-30Q-42 0-44-17Z" color="#E8505B">
        <path d="M-18-8h.1M0-8h.1M18-8h.1" fill="none" stroke={PALETTE.cream} strokeWidth={5} />
      </ShadedShape>
    </Group>
  );
}
