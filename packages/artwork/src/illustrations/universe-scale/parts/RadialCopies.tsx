import type { ReactElement, ReactNode } from 'react';
import { createRange } from '../../../parts/core/geometry';
import { Group } from '../../../parts/core/Group';

/** Repeats `children` at equal angles around the origin. */
export function RadialCopies({ count, children }: { count: number; children: ReactNode }): ReactElement {
  return (
    <g>
      {createRange(count).map((index) => (
        <Group key={index} rotation={(index * 360) / count}>
          {children}
        </Group>
      ))}
    </g>
  );
}
