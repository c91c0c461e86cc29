import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';

/** An oval spiral, 54 wide, around the origin. */
export function Swirl({ color, ...transform }: TransformProps & { color: string }): ReactElement {
  return (
    <Group {...transform}>
      <path
        d="M-2 0C-2-5 9-5 9 1S-13 9-13-1 19-14 19 0-24 19-24-1C-24-20 20-22 30-5"
        fill="none"
        stroke={color}
        strokeWidth={2.6}
      />
    </Group>
  );
}
