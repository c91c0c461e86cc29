import type { ReactElement, ReactNode } from 'react';
import { Group } from './Group';

/** Draws `children` and their reflection in the y axis. */
export function MirroredPair({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      {children}
      <Group isMirrored>{children}</Group>
    </>
  );
}
