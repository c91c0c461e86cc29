import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';
import { ShadedShape } from '../scenery/ShadedShape';

export function Hammer(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <ShadedShape path="M-5-24H5V42Q0 47-5 42Z" color={PALETTE.orange} depth={3} />
      <ShadedShape path="M-24-40H8Q24-38 32-22L10-24H-24Z" color={PALETTE.lightMetal} depth={3} />
    </Group>
  );
}
