import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';
import { ShadedShape } from '../scenery/ShadedShape';

/** A flashlight, 74 long, that points right from its lens at the origin. */
export function HandLamp(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <rect x={-50} y={-14} width={14} height={6} rx={3} fill={PALETTE.gold} />
      <ShadedShape path="M-68-10H-26L-12-18H0V18H-12L-26 10H-68Q-74 10-74 0T-68-10Z" color={PALETTE.coral}>
        <path d="M-28-10V10M-62-10V10" fill="none" stroke={PALETTE.cream} strokeWidth={3} />
      </ShadedShape>
      <ellipse rx={5} ry={18} fill="#FFF8D0" />
    </Group>
  );
}
