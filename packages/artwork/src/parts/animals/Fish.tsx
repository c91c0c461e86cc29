import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';
import { ShadedShape } from '../scenery/ShadedShape';

/** Faces right, 45 units long around the origin. */
export function Fish({ color, ...transform }: TransformProps & { color: string }): ReactElement {
  return (
    <Group {...transform}>
      <ShadedShape path="M20 0Q6-20-14-3L-25-11V11L-14 3Q6 20 20 0Z" color={color} depth={2}>
        <path d="M2-14Q-2 0 2 14" fill="none" stroke={PALETTE.white} strokeWidth={4} />
      </ShadedShape>
      <circle cx={11} cy={-2} r={2} fill={PALETTE.night} />
    </Group>
  );
}
