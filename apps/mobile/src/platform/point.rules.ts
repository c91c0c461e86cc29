export type Point = { x: number; y: number };

export const ORIGIN = { x: 0, y: 0 };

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

/** `segmentCount + 1` points, for evenly spaced fractions from 0 to 1. */
export function sampleCurve(segmentCount: number, getPoint: (fraction: number) => Point): Point[] {
  'worklet';
  return Array.from({ length: segmentCount + 1 }, (_, index) => getPoint(index / segmentCount));
}
