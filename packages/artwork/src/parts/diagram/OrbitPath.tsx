import type { ReactElement } from 'react';
import { Group } from '../core/Group';
import { PALETTE } from '../core/palette';

type OrbitPathProps = {
  x?: number;
  y?: number;
  radius: number;
  /** Defaults to `radius`, a circle. */
  radiusY?: number;
  tilt?: number;
  color?: string;
  width?: number;
  opacity?: number;
  isDashed?: boolean;
  /** `far` is the upper half and `near` the lower, to draw behind and in front of a body. */
  half?: 'far' | 'near';
};

export function OrbitPath({
  x,
  y,
  radius,
  radiusY = radius,
  tilt,
  color = PALETTE.metal,
  width = 1.5,
  opacity = 0.55,
  isDashed,
  half,
}: OrbitPathProps): ReactElement {
  const farArc = half === 'near' ? '' : `M${-radius} 0A${radius} ${radiusY} 0 0 1 ${radius} 0`;
  const nearArc = half === 'far' ? '' : `M${radius} 0A${radius} ${radiusY} 0 0 1 ${-radius} 0`;
  return (
    <Group x={x} y={y} rotation={tilt}>
      <path
        d={farArc + nearArc}
        fill="none"
        stroke={color}
        strokeWidth={width}
        strokeOpacity={opacity}
        strokeDasharray={isDashed ? `${width * 2} ${width * 3.5}` : undefined}
      />
    </Group>
  );
}
