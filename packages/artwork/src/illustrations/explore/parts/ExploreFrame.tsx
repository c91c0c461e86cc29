import type { ReactElement, ReactNode } from 'react';
import { Frame } from '../../../parts/core/frames';

export const TILE_SIZE = { width: 240, height: 160 };

export function ExploreFrame({ children }: { children: ReactNode }): ReactElement {
  return <Frame {...TILE_SIZE}>{children}</Frame>;
}
