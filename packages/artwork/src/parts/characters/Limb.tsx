import type { ReactElement } from 'react';
import { getPolarPoint, type Point } from '../core/geometry';

/** Directions of a limb's upper and lower segment, in degrees clockwise from the positive x axis: 90 is down. */
export type LimbAngles = readonly [upper: number, lower: number];

export type LimbJoints = { start: Point; middle: Point; end: Point };

export function getLimbJoints(start: Point, [upperAngle, lowerAngle]: LimbAngles, length: number): LimbJoints {
  const upper = getPolarPoint(length / 2, upperAngle);
  const lower = getPolarPoint(length / 2, lowerAngle);
  const middle = { x: start.x + upper.x, y: start.y + upper.y };
  return { start, middle, end: { x: middle.x + lower.x, y: middle.y + lower.y } };
}

type LimbProps = { points: Point[]; color: string; width: number };

export function Limb({ points, color, width }: LimbProps): ReactElement {
  return (
    <polyline points={points.map(({ x, y }) => `${x},${y}`).join(' ')} fill="none" stroke={color} strokeWidth={width} />
  );
}
