import type { ReactElement } from 'react';
import { Group } from '../../../parts/core/Group';
import { PALETTE } from '../../../parts/core/palette';

export function Eye({ x, y, radius }: { x: number; y: number; radius: number }): ReactElement {
  return (
    <Group x={x} y={y} scale={radius}>
      <circle r={1} fill={PALETTE.navy} />
      <circle cx={-0.3} cy={-0.35} r={0.36} fill={PALETTE.white} />
    </Group>
  );
}
