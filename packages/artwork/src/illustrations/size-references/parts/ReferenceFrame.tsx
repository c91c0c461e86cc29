import type { ReactElement, ReactNode } from 'react';
import { TileFrame } from '../../../parts/core/frames';
import { Group } from '../../../parts/core/Group';

/** Stands an object on the bottom edge. Its longest side, of `span` units, fills the tile, so the app can draw it to scale. */
export function ReferenceFrame({ span = 200, children }: { span?: number; children: ReactNode }): ReactElement {
  return (
    <TileFrame>
      <Group x={100} y={200} scale={200 / span}>
        {children}
      </Group>
    </TileFrame>
  );
}
