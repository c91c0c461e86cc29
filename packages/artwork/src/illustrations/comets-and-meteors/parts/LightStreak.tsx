import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../../../parts/core/Group';
import { Glow, Gradient } from '../../../parts/core/paint';
import { PALETTE } from '../../../parts/core/palette';

/** A meteor whose head is at the origin. It travels along the positive x axis. */
export function LightStreak({ length, ...transform }: TransformProps & { length: number }): ReactElement {
  return (
    <Group {...transform}>
      <Gradient colors={['#7CF3FF00', '#7CF3FFAA', PALETTE.white]} direction="horizontal">
        <path d={`M${-length} 0 0-2.2a2.2 2.2 0 0 1 0 4.4Z`} />
      </Gradient>
      <Glow radius={9} color={PALETTE.cream} />
    </Group>
  );
}
