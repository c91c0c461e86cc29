import { FULL_TURN } from '../../platform/angle.rules';
import { interpolateValue } from '../../platform/interpolation.rules';
import type { Point } from '../../platform/point.rules';

export type Ellipse = Point & { radiusX: number; radiusY: number };

const EASING_SECONDS = 0.12;

/** `lapFraction` starts at the left and runs counterclockwise, as orbits do when seen from the north. */
export function getOrbitPoint(orbit: Ellipse, lapFraction: number): Point {
  'worklet';
  const angle = lapFraction * FULL_TURN;
  return { x: orbit.x - orbit.radiusX * Math.cos(angle), y: orbit.y + orbit.radiusY * Math.sin(angle) };
}

/** The inverse of `getOrbitPoint`, in [0, 1). `point` need not lie on the orbit. */
export function getLapFraction(orbit: Ellipse, point: Point): number {
  'worklet';
  const angle = Math.atan2((point.y - orbit.y) / orbit.radiusY, (orbit.x - point.x) / orbit.radiusX);
  return (angle / FULL_TURN + 1) % 1;
}

/** Eases `value` toward `target`, and snaps to it within 0.1 so that a scene stops redrawing. */
export function approachValue(value: number, target: number, elapsedSeconds: number): number {
  'worklet';
  const nextValue = interpolateValue(target, value, Math.exp(-elapsedSeconds / EASING_SECONDS));
  return Math.abs(nextValue - target) < 0.1 ? target : nextValue;
}
