import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';
import { ShadedShape } from '../scenery/ShadedShape';

/** 100 × 140 units around the origin, with the open neck at the bottom. */
export function Balloon(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-5 52H5L9 72H-9Z" fill="#E2485C" />
      <ellipse cy={72} rx={11} ry={4} fill="#C23558" />
      <ShadedShape path="M0-66C68-66 62 30 6 58H-6C-62 30-68-66 0-66Z" color="#FF5A64" depth={9} />
      <path d="M-36-18Q-35-42-16-51M-35-4v1" fill="none" stroke={PALETTE.white} strokeWidth={7} strokeOpacity={0.65} />
    </Group>
  );
}
