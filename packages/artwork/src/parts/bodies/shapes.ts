import { createRandom, createRange, getPolarPoint, type Point } from '../core/geometry';

/** Returns a closed path with `points` as quadratic control points. */
export function getSmoothPath(points: Point[]): string {
  const segments = points.map((point, index) => {
    const next = points[(index + 1) % points.length] ?? point;
    return {
      control: `${point.x.toFixed(2)} ${point.y.toFixed(2)}`,
      end: `${((point.x + next.x) / 2).toFixed(2)} ${((point.y + next.y) / 2).toFixed(2)}`,
    };
  });
  return `M${segments.at(-1)?.end}${segments.map(({ control, end }) => `Q${control} ${end}`).join('')}Z`;
}

type BlobOptions = {
  seed: number;
  x?: number;
  y?: number;
  radius: number;
  /** Radius variation, from 0 (a circle) to 1. */
  roughness?: number;
  pointCount?: number;
};

export function getBlobPath({ seed, x = 0, y = 0, radius, roughness = 0.5, pointCount = 11 }: BlobOptions): string {
  const random = createRandom(seed);
  return getSmoothPath(
    createRange(pointCount).map((index) => {
      const offset = getPolarPoint(radius * (1 + (random() - 0.5) * roughness), (index * 360) / pointCount);
      return { x: x + offset.x, y: y + offset.y };
    }),
  );
}

const GOLDEN_ANGLE_DEGREES = 137.5;

/** Spreads points evenly over a disc. Each has a random `weight` in [0, 1). */
export function scatterPoints(seed: number, count: number, radius: number): (Point & { weight: number })[] {
  const random = createRandom(seed);
  return createRange(count).map((index) => ({
    ...getPolarPoint(
      radius * Math.sqrt((index + random()) / count),
      seed * 50 + index * GOLDEN_ANGLE_DEGREES + random() * 22,
    ),
    weight: random(),
  }));
}
