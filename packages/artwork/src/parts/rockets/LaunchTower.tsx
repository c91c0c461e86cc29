import type { ReactElement } from 'react';
import { createRange } from '../core/geometry';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';

type LaunchTowerProps = TransformProps & { levelCount?: number; color?: string; armLength?: number };

const LEVEL_HEIGHT = 20;

/** A lattice tower 20 units wide and 20 per level, with its origin at the base. Service arms reach to the right. */
export function LaunchTower({
  levelCount = 8,
  color = PALETTE.darkMetal,
  armLength = 0,
  ...transform
}: LaunchTowerProps): ReactElement {
  const topY = -levelCount * LEVEL_HEIGHT;
  return (
    <Group {...transform}>
      <g stroke={color} fill="none">
        <path d={`M-10 0V${topY}H10V0`} strokeWidth={2.6} fill={PALETTE.shadow} fillOpacity={0.18} />
        <path d={`M0 ${topY}v-18`} strokeWidth={2} />
        {createRange(levelCount).map((level) => (
          <Group key={level} y={-level * LEVEL_HEIGHT}>
            <path d="M-10 0H10L-10-20M-10 0 10-20" strokeWidth={1.3} />
            {level % 3 === 1 && <path d={`M-13 0H${13 + armLength}`} strokeWidth={3.4} />}
          </Group>
        ))}
      </g>
      <circle cy={topY - 19} r={2} fill={PALETTE.coral} />
    </Group>
  );
}
