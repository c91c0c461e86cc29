import type { ReactElement, ReactNode } from 'react';
import { getPolarPoint, type Point } from '../core/geometry';
import { Group } from '../core/Group';
import { Clip } from '../core/paint';
import { PALETTE } from '../core/palette';

type InsetProps = Point & {
  radius: number;
  color?: string;
  /** The magnified point, which a cone joins to the circle. */
  target?: Point;
  /** Drawn around the circle's center. */
  children: ReactNode;
};

function getConePath(target: Point, radius: number): string {
  const direction = (Math.atan2(target.y, target.x) * 180) / Math.PI;
  const tangentOffset = (Math.acos(radius / Math.hypot(target.x, target.y)) * 180) / Math.PI;
  const first = getPolarPoint(radius, direction - tangentOffset);
  const second = getPolarPoint(radius, direction + tangentOffset);
  return `M${target.x} ${target.y}L${first.x} ${first.y} ${second.x} ${second.y}Z`;
}

/** A round close-up. */
export function Inset({ x, y, radius, color = PALETTE.navy, target, children }: InsetProps): ReactElement {
  return (
    <Group x={x} y={y}>
      {target && (
        <path d={getConePath({ x: target.x - x, y: target.y - y }, radius)} fill={PALETTE.white} opacity={0.25} />
      )}
      <circle cx={3} cy={4} r={radius + 2} fill={PALETTE.shadow} opacity={0.25} />
      <circle r={radius} fill={color} />
      <Clip shape={<circle r={radius} />}>{children}</Clip>
      <circle r={radius} fill="none" stroke={PALETTE.cream} strokeWidth={3.5} />
    </Group>
  );
}
