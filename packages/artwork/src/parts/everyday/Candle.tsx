import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { Glow } from '../core/paint';
import { PALETTE } from '../core/palette';
import { ShadedShape } from '../scenery/ShadedShape';

/** 90 high, with the origin at the center of its base. */
export function Candle(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Glow y={-72} radius={80} color={PALETTE.gold} opacity={0.7} />
      <ellipse rx={27} ry={7} fill="#E8962E" />
      <ShadedShape path="M-10-2V-58H10V-2Z" color={PALETTE.cream} />
      <path d="M-7-57v14M0-57v7" fill="none" stroke={PALETTE.white} strokeWidth={6} />
      <path d="M0-92C14-72 8-62 0-62S-14-72 0-92Z" fill={PALETTE.gold} />
      <ellipse cy={-69} rx={3} ry={6} fill={PALETTE.white} />
    </Group>
  );
}
