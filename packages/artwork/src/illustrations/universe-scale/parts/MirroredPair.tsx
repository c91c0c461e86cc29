import type { ReactElement, ReactNode } from 'react';
import { Group } from '../../../parts/core/Group';

/** Draws `children` and their reflection across x = 0. */
export function MirroredPair({ children }: { children: ReactNode }): ReactElement {
  return (
    <g>
      {children}
      <Group isMirrored>{children}</Group>
    </g>
  );
}
