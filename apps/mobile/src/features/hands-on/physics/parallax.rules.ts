import type { Point } from '../../../platform/point.rules';

/** Where the sight line from `observer` through `star` meets the row of faraway stars at `backgroundY`. */
export function getApparentPosition(observer: Point, star: Point, backgroundY: number): Point {
  'worklet';
  const slope = (star.x - observer.x) / (star.y - observer.y);
  return { x: star.x + slope * (backgroundY - star.y), y: backgroundY };
}
