// Lengths are in meters. Every function repeats after TILE_SIZE, so that a map has no seam.
import { createRandom, createRange } from '../../src/parts/core/geometry';
import { TERRAIN_FORMAT, type GroundPoint } from '../../src/terrain';

export type Landform = GroundPoint & { radius: number; height: number };

/** Maps the distance from a landform's center, in radii, to a fraction of its height. */
type Profile = (distance: number) => number;

const TILE_SIZE = TERRAIN_FORMAT.cellCount * TERRAIN_FORMAT.cellSize;
const LATTICE_SIZE = 64;
const GRADIENT_ANGLES = createRange(LATTICE_SIZE ** 2)
  .map(createRandom(7))
  .map((fraction) => fraction * 2 * Math.PI);

/** Rises smoothly from 0 at `start` to 1 at `end`. */
export function getRamp(start: number, end: number, value: number): number {
  const fraction = Math.min(1, Math.max(0, (value - start) / (end - start)));
  return fraction * fraction * (3 - 2 * fraction);
}

export function getBell(distance: number): number {
  return Math.exp(-distance * distance);
}

export function wrapOffset(offset: number, period: number = TILE_SIZE): number {
  return offset - period * Math.round(offset / period);
}

export function getDistance(first: GroundPoint, second: GroundPoint): number {
  return Math.sqrt(wrapOffset(first.x - second.x) ** 2 + wrapOffset(first.z - second.z) ** 2);
}

/** Gradient noise from -1 to 1. `wavelength` is a power of two from 8 to 256. */
export function getNoise({ x, z }: GroundPoint, wavelength: number, seed: number): number {
  const period = TILE_SIZE / wavelength;
  const column = x / wavelength + period;
  const row = z / wavelength + period;
  let sum = 0;
  for (const cornerRow of [Math.floor(row), Math.floor(row) + 1]) {
    for (const cornerColumn of [Math.floor(column), Math.floor(column) + 1]) {
      const index = (cornerRow % period) * LATTICE_SIZE + (cornerColumn % period) + seed * 331;
      const angle = GRADIENT_ANGLES[index % GRADIENT_ANGLES.length] ?? 0;
      const weight = getRamp(1, 0, Math.abs(column - cornerColumn)) * getRamp(1, 0, Math.abs(row - cornerRow));
      sum += weight * (Math.cos(angle) * (column - cornerColumn) + Math.sin(angle) * (row - cornerRow));
    }
  }
  return sum * Math.SQRT2;
}

/** Displaces `point` by up to `amplitude`, which makes round and straight landforms irregular. */
export function warpPoint(point: GroundPoint, wavelength: number, amplitude: number): GroundPoint {
  return {
    x: point.x + amplitude * getNoise(point, wavelength, 1),
    z: point.z + amplitude * getNoise(point, wavelength, 2),
  };
}

export const PROFILES = {
  hill: (distance) => getBell(distance * 1.7),
  crater: (distance) => 0.3 * getBell((distance - 1) / 0.26) - getRamp(1, 0.3, distance),
  mesa: (distance) => 0.62 * getRamp(0.78, 0.52, distance) + 0.38 * getRamp(1.35, 0.55, distance),
  volcano: (distance) => 1.45 * Math.max(0, 1 - distance / 1.4) ** 2.4 - 0.72 * getRamp(0.2, 0, distance),
  peak: (distance) => Math.max(0, 1.05 - Math.hypot(distance, 0.07)) ** 1.25,
} satisfies Record<string, Profile>;

export function sumLandforms(point: GroundPoint, profile: Profile, landforms: Landform[]): number {
  return landforms.reduce(
    (sum, landform) => sum + landform.height * profile(getDistance(point, landform) / landform.radius),
    0,
  );
}

type Scatter = {
  seed: number;
  attemptCount: number;
  radiusRange: [number, number];
  /** Height divided by radius. */
  steepness: number;
  /** The radius around the start that stays empty. */
  clearance: number;
};

/** Adds random landforms to `composed`, wherever they overlap no other. */
export function scatterLandforms(composed: Landform[], scatter: Scatter): Landform[] {
  const random = createRandom(scatter.seed);
  const [minRadius, maxRadius] = scatter.radiusRange;
  const landforms = [...composed];
  for (let attempt = 0; attempt < scatter.attemptCount; attempt += 1) {
    const center = { x: wrapOffset(random() * TILE_SIZE), z: wrapOffset(random() * TILE_SIZE) };
    const radius = minRadius + (maxRadius - minRadius) * random() ** 2;
    const isOverlapping = landforms.some((other) => getDistance(center, other) < 1.15 * (radius + other.radius));
    if (!isOverlapping && Math.hypot(center.x, center.z) > scatter.clearance + radius)
      landforms.push({ ...center, radius, height: radius * scatter.steepness });
  }
  return landforms;
}
