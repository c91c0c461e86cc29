import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../../core/Group';
import { Clip, Gradient } from '../../core/paint';
import { PALETTE } from '../../core/palette';
import { darkenColor, lightenColor } from '../../scenery/colors';

/** A crater with a raised rim, seen at a slant, 270 × 90 units around the origin. */
export function BowlCrater({ color = PALETTE.metal, ...transform }: TransformProps & { color?: string }): ReactElement {
  return (
    <Group {...transform}>
      <Gradient
        direction="horizontal"
        colors={[lightenColor(color, 0.1), darkenColor(color, 0.1), darkenColor(color, 0.45)]}
      >
        <path d="M-100-3Q-112 18-135 28-90 58 0 58T135 28Q112 18 100-3Z" />
      </Gradient>
      <path
        d="M-88 21l-14 14M-58 32l-8 13M-18 38l-2 12M26 37l4 12M64 30l11 13M92 19l14 13"
        fill="none"
        stroke={darkenColor(color)}
        strokeWidth={3}
      />
      <ellipse rx={101} ry={32} fill={lightenColor(color, 0.55)} />
      <Clip shape={<ellipse rx={92} ry={26} />}>
        <ellipse rx={92} ry={26} fill={darkenColor(color, 0.62)} />
        <ellipse cx={30} cy={12} rx={88} ry={27} fill={darkenColor(color, 0.25)} />
        <ellipse cx={14} cy={20} rx={60} ry={14} fill={darkenColor(color, 0.12)} />
      </Clip>
    </Group>
  );
}
