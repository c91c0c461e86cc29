import type { ReactElement, ReactNode } from 'react';
import { TileFrame } from '../../../parts/core/frames';
import { Group } from '../../../parts/core/Group';

/** A transparent tile with its origin at the center. */
export function ObjectTile({ children }: { children: ReactNode }): ReactElement {
  return (
    <TileFrame>
      <Group x={100} y={100}>
        {children}
      </Group>
    </TileFrame>
  );
}
