import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';

/** 84 high, with the origin at its base. */
export function Cactus(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path
        d="M0 0V-78M0-28H-10Q-20-28-20-40V-54M0-40H10Q20-40 20-50V-64"
        fill="none"
        stroke="#23707F"
        strokeWidth={12}
      />
    </Group>
  );
}
