import type { ReactElement, ReactNode } from 'react';
import { type Point } from '../../../parts/core/geometry';
import { Group } from '../../../parts/core/Group';
import { Clip, Glow, Gradient } from '../../../parts/core/paint';
import { PALETTE } from '../../../parts/core/palette';

type InsetProps = Point & { radius: number; children: ReactNode };

/** A round close-up. `children` are drawn around its center. */
export function Inset({ x, y, radius, children }: InsetProps): ReactElement {
  return (
    <Group x={x} y={y}>
      <Glow radius={radius * 1.4} color={PALETTE.violet} />
      <Clip shape={<circle r={radius} />}>
        <Gradient colors={['#2A2A80', PALETTE.night]} direction="radial">
          <circle r={radius} />
        </Gradient>
        {children}
      </Clip>
      <circle r={radius} fill="none" stroke={PALETTE.cream} strokeWidth={4} />
    </Group>
  );
}
