import type { Point } from '../../platform/point.rules';

/** `x` and `y` are the center. */
export type Box = Point & { width: number; height: number };

export function areBoxesOverlapping(first: Box, second: Box): boolean {
  'worklet';
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}
