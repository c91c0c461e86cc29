import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';
import { ShadedShape } from './ShadedShape';

/** 100 × 180 units around the origin. */
export function SoundingBalloon(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M0 20v52" stroke={PALETTE.lightMetal} strokeWidth={2} />
      <ShadedShape path="M0 26Q-48-2-48-42a48 48 0 0 1 96 0Q48-2 0 26Z" color={PALETTE.white} depth={9} />
      <rect x={-10} y={70} width={20} height={18} rx={4} fill={PALETTE.orange} />
    </Group>
  );
}
