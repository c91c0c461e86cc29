import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';
import { ShadedShape } from './ShadedShape';

/** A snowman, 124 high, with the origin at the center of its base. */
export function SnowFigure(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-24-48-50-66M-42-60-52-56M24-48 48-68M41-62 42-73" fill="none" stroke="#8A5240" strokeWidth={3} />
      <ShadedShape path="M-20 0A35 35 0 1 1 20 0Z" color={PALETTE.white} depth={6} />
      <ShadedShape path="M-10-58A23 23 0 1 1 10-58Z" color={PALETTE.white} />
      <path d="M-18-60Q0-52 18-60M11-56 15-38" fill="none" stroke={PALETTE.coral} strokeWidth={8} />
      <path d="M-14-98V-120Q0-124 14-120V-98Z" fill={PALETTE.purple} />
      <path d="M-21-98H21" fill="none" stroke={PALETTE.purple} strokeWidth={5} />
      <path d="M-14-106H14V-101H-14Z" fill={PALETTE.gold} />
      <path d="M-8-84h.1M8-84h.1M-2-40h.1M-2-26h.1" fill="none" stroke={PALETTE.indigo} strokeWidth={5} />
      <path d="M-8-71Q-1-66 6-70" fill="none" stroke={PALETTE.indigo} strokeWidth={1.8} />
      <path d="M-1-81 19-76-1-74Z" fill={PALETTE.orange} />
    </Group>
  );
}
