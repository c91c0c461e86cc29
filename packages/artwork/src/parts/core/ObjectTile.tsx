import type { ReactElement, ReactNode } from 'react';
import { TileFrame } from './frames';
import { Group } from './Group';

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
