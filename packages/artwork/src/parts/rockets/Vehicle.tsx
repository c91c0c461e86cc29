import type { ReactElement, ReactNode } from 'react';
import { Group, type TransformProps } from '../core/Group';

/** The coordinate system of every rocket: meters, origin at the base, y upward. `scale` is drawing units per meter. */
export function Vehicle({ children, ...transform }: TransformProps & { children: ReactNode }): ReactElement {
  return (
    <Group {...transform}>
      <g transform="scale(1 -1)">{children}</g>
    </Group>
  );
}
