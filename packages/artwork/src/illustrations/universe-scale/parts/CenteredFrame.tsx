import type { ReactElement, ReactNode } from 'react';
import { Frame } from '../../../parts/core/frames';
import { Group } from '../../../parts/core/Group';

/** 200 × 200 units around the origin. The app's object table holds the measured span and bounds of each drawing. */
export function CenteredFrame({ density = 2.1, children }: { density?: number; children: ReactNode }): ReactElement {
  return (
    <Frame width={200} height={200} density={density}>
      <Group x={100} y={100}>
        {children}
      </Group>
    </Frame>
  );
}
