export type Point = { x: number; y: number };

export type Ellipse = Point & { radiusX: number; radiusY: number };

export const FULL_TURN = 2 * Math.PI;
export const RADIANS_PER_DEGREE = Math.PI / 180;
const EASING_SECONDS = 0.12;

export function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

/** Where `value` lies between `start` and `end`, clamped to [0, 1]. */
export function getRangeFraction(value: number, start: number, end: number): number {
  'worklet';
  return clampValue((value - start) / (end - start), 0, 1);
}

export function interpolateValue(start: number, end: number, fraction: number): number {
  'worklet';
  return start + (end - start) * fraction;
}

export function getDistance(from: Point, to: Point): number {
  'worklet';
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Radians clockwise from the positive x axis. */
export function getDirection(from: Point, to: Point): number {
  'worklet';
  return Math.atan2(to.y - from.y, to.x - from.x);
}

export function getPolarPoint(origin: Point, distance: number, direction: number): Point {
  'worklet';
  return { x: origin.x + distance * Math.cos(direction), y: origin.y + distance * Math.sin(direction) };
}

export function getNearestIndex(candidates: readonly Point[], point: Point): number {
  'worklet';
  const distances = candidates.map((candidate) => getDistance(candidate, point));
  return distances.indexOf(Math.min(...distances));
}

/** `segmentCount + 1` points, for evenly spaced fractions from 0 to 1. */
export function sampleCurve(segmentCount: number, getPoint: (fraction: number) => Point): Point[] {
  'worklet';
  return Array.from({ length: segmentCount + 1 }, (_, index) => getPoint(index / segmentCount));
}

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

/** A repeatable number in [0, 1) for scattering things. */
export function getNoise(seed: number): number {
  'worklet';
  return Math.abs(Math.sin(seed * 12.9898 + 1) * 43_758.5453) % 1;
}

/** Eases `value` toward `target`, and snaps to it within 0.1 so that a scene stops redrawing. */
export function approachValue(value: number, target: number, elapsedSeconds: number): number {
  'worklet';
  const nextValue = interpolateValue(target, value, Math.exp(-elapsedSeconds / EASING_SECONDS));
  return Math.abs(nextValue - target) < 0.1 ? target : nextValue;
}
