import { getNoise } from '../../../components/scene/noise.rules';
import type { Point } from '../../../platform/point.rules';

/** The distance between neighboring galaxies at a scale factor of 1. */
export const CELL_SIZE = 64;
const MAXIMUM_JITTER = 0.5;

/** One galaxy lies in each cell of an endless grid, so that the universe has no edge and no center. */
export function getComovingPosition(column: number, row: number): Point {
  'worklet';
  const seed = column * 31 + row * 17;
  return {
    x: (column + (getNoise(seed) - 0.5) * MAXIMUM_JITTER) * CELL_SIZE,
    y: (row + (getNoise(seed + 0.5) - 0.5) * MAXIMUM_JITTER) * CELL_SIZE,
  };
}

/** The offset from `observer` to `galaxy`, both comoving positions, once space has stretched by `scaleFactor`. */
export function getSeparation(observer: Point, galaxy: Point, scaleFactor: number): Point {
  'worklet';
  return { x: (galaxy.x - observer.x) * scaleFactor, y: (galaxy.y - observer.y) * scaleFactor };
}
