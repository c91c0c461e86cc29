import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';
import { ShadedShape } from '../scenery/ShadedShape';

/** 112 wide. The cords meet at y = -14 and the canopy ends at y = -130. */
export function Parachute(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-52-84 0-14 52-84M-18-86 0-14 18-86" fill="none" stroke={PALETTE.cream} strokeWidth={1.3} />
      <ShadedShape path="M-56-82C-52-144 52-144 56-82Q36-94 19-84 0-94-19-84-36-94-56-82Z" color={PALETTE.white}>
        <path d="M0-130Q22-114 19-80H-19Q-22-114 0-130Z" fill={PALETTE.coral} />
      </ShadedShape>
    </Group>
  );
}
