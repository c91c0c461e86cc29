import type { ReactElement, ReactNode } from 'react';
import { TileFrame } from '../../../parts/core/frames';
import { Group } from '../../../parts/core/Group';
import { PALETTE } from '../../../parts/core/palette';

/** A transparent tile whose origin is on the ground, 90% of the way down. */
export function SpriteFrame({
  shadowRadius = 92,
  children,
}: {
  shadowRadius?: number;
  children: ReactNode;
}): ReactElement {
  return (
    <TileFrame>
      <Group x={100} y={180}>
        <ellipse cx={4} cy={1} rx={shadowRadius} ry={shadowRadius / 8} fill={PALETTE.shadow} opacity={0.28} />
        {children}
      </Group>
    </TileFrame>
  );
}
