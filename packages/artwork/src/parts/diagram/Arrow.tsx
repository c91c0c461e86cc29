import type { ReactElement } from 'react';
import type { Point } from '../core/geometry';
import { Group } from '../core/Group';
import { PALETTE } from '../core/palette';

type ArrowProps = {
  from: Point;
  to: Point;
  /** Sideways offset of the midpoint. A positive value bows a left-to-right arrow upward. */
  bend?: number;
  color?: string;
  width?: number;
  isDashed?: boolean;
  isDoubleHeaded?: boolean;
};

export function Arrow({
  from,
  to,
  bend = 0,
  color = PALETTE.white,
  width = 4,
  isDashed,
  isDoubleHeaded,
}: ArrowProps): ReactElement {
  const bendRatio = (2 * bend) / Math.hypot(to.x - from.x, to.y - from.y);
  const control = {
    x: (from.x + to.x) / 2 + (to.y - from.y) * bendRatio,
    y: (from.y + to.y) / 2 - (to.x - from.x) * bendRatio,
  };
  const renderHead = (tip: Point): ReactElement => (
    <Group
      x={tip.x}
      y={tip.y}
      scale={width}
      rotation={(Math.atan2(tip.y - control.y, tip.x - control.x) * 180) / Math.PI}
    >
      <path d="M.8 0-1.8-1.5V1.5Z" fill={color} stroke={color} strokeWidth={0.7} />
    </Group>
  );
  return (
    <g>
      <path
        d={`M${from.x} ${from.y}Q${control.x} ${control.y} ${to.x} ${to.y}`}
        fill="none"
        stroke={color}
        strokeWidth={width}
        strokeDasharray={isDashed ? `${width * 1.4} ${width * 2.2}` : undefined}
      />
      {renderHead(to)}
      {isDoubleHeaded && renderHead(from)}
    </g>
  );
}
