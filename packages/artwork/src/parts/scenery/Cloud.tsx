import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { Gradient } from '../core/paint';
import { PALETTE } from '../core/palette';
import { mixColors } from './colors';

/** 112 wide and 50 high, with the origin at the center of its base. */
export function Cloud({ color = PALETTE.white, ...transform }: TransformProps & { color?: string }): ReactElement {
  return (
    <Group {...transform}>
      <Gradient colors={[color, color, mixColors(color, PALETTE.violet, 0.3)]}>
        <path d="M-42 0a13.5 13.5 0 0 1 0-27h4a24 24 0 0 1 47-6 17 17 0 0 1 29 10h6a11.5 11.5 0 0 1 0 23Z" />
      </Gradient>
    </Group>
  );
}
