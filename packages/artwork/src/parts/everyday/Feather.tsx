import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';
import { LIVERY } from '../rockets/livery';
import { ShadedShape } from '../scenery/ShadedShape';

export function Feather(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <ShadedShape
        path="M0 30C-22 16-20-4-16-14L-8-8-14-21Q-8-38 4-46 20-26 18-6L10 0 17 2Q14 22 0 30Z"
        color={PALETTE.cream}
        depth={3}
      >
        <path
          d="M-20-32 2-20 22-32M-20-10 1 2 22-10M-20 8 0 18 22 8"
          fill="none"
          stroke={LIVERY.copper}
          strokeWidth={5}
        />
      </ShadedShape>
      <path d="M3-36Q0 10-1 45" fill="none" stroke={PALETTE.white} strokeWidth={2.5} />
    </Group>
  );
}
