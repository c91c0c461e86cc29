import type { ReactElement, ReactNode } from 'react';
import { Frame } from '../../../parts/core/frames';
import { Group } from '../../../parts/core/Group';

const FRAME_WIDTH = 160;
const FRAME_HEIGHT = 400;

/** Scales a rocket of `heightMeters` so that it spans the frame from base to tip. */
export function RocketFrame({ heightMeters, children }: { heightMeters: number; children: ReactNode }): ReactElement {
  return (
    <Frame width={FRAME_WIDTH} height={FRAME_HEIGHT} density={2}>
      <Group x={FRAME_WIDTH / 2} y={FRAME_HEIGHT} scale={FRAME_HEIGHT / heightMeters}>
        {children}
      </Group>
    </Frame>
  );
}
