import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../../../parts/core/Group';
import { MirroredPair } from '../../../parts/core/MirroredPair';
import { PALETTE } from '../../../parts/core/palette';

export const FEATURE_COLOR = '#1B1540';

export function Eyes({ x = 11, y = -3, radius = 3.8 }: { x?: number; y?: number; radius?: number }): ReactElement {
  return (
    <g>
      {[-x, x].map((eyeX) => (
        <Group key={eyeX} x={eyeX} y={y} scale={radius}>
          <circle r={1} fill={FEATURE_COLOR} />
          <circle cx={-0.3} cy={-0.36} r={0.35} fill={PALETTE.white} />
        </Group>
      ))}
    </g>
  );
}

export function Cheeks({ x = 17, y = 6 }: { x?: number; y?: number }): ReactElement {
  return (
    <MirroredPair>
      <ellipse cx={x} cy={y} rx={4} ry={2.7} fill="#FF7E9E" opacity={0.65} />
    </MirroredPair>
  );
}

export function Snout({ noseColor = FEATURE_COLOR }: { noseColor?: string }): ReactElement {
  return (
    <g>
      <path d="M-6 10.5q3 4 6 0 3 4 6 0M0 7v3" fill="none" stroke={FEATURE_COLOR} strokeWidth={1.6} />
      <ellipse cy={5.5} rx={3.6} ry={2.6} fill={noseColor} />
    </g>
  );
}

export function OpenMouth(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-10 0Q0 2 10 0 8 10 0 10T-10 0Z" fill={FEATURE_COLOR} />
      <path d="M-5 8.6Q0 3 5 8.6 0 11.4-5 8.6Z" fill={PALETTE.coral} />
    </Group>
  );
}
