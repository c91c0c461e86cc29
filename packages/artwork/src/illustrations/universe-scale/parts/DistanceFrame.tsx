import type { ReactElement, ReactNode } from 'react';
import { Group } from '../../../parts/core/Group';
import { Clip } from '../../../parts/core/paint';
import { PALETTE } from '../../../parts/core/palette';
import { CenteredFrame } from '.././parts/CenteredFrame';

type DistanceFrameProps = { color: string; start: ReactNode; end: ReactNode };

function MapPin({ x, color, children }: { x: number; color: string; children: ReactNode }): ReactElement {
  return (
    <Group x={x} y={-14}>
      <path d="M0 42-19 17A25.5 25.5 0 1 1 19 17Z" fill={color} />
      <circle r={22} fill={PALETTE.navy} />
      <Clip shape={<circle r={22} />}>{children}</Clip>
    </Group>
  );
}

/** Two map pins whose tips are 144 units apart. `start` and `end` are symbols within a radius of 22, not to scale. */
export function DistanceFrame({ color, start, end }: DistanceFrameProps): ReactElement {
  return (
    <CenteredFrame>
      <path d="M-72 33H72" stroke={color} strokeWidth={12} strokeOpacity={0.2} />
      <path d="M-72 33H73" stroke={PALETTE.white} strokeWidth={4} strokeDasharray="0.01 8.99" />
      <MapPin x={-72} color={color}>
        {start}
      </MapPin>
      <MapPin x={72} color={color}>
        {end}
      </MapPin>
    </CenteredFrame>
  );
}
