import { getBoundingCone, type Cone } from '../../components/scene/sky-culling.rules';
import type { Direction } from '../../components/scene/sky-projection.types';
import { getConstellation, getStar } from '../constellations/catalog.rules';
import type { Star } from '../constellations/constellations.types';

/** The side of the cubes that group unit vectors into tiles. A tile is about 30° wide. */
const TILE_SIZE = 0.6;

const LAYER_STYLES = [
  { brightestMagnitude: -Infinity, faintestMagnitude: 1.5, diameter: 4.6, opacity: 1 },
  { brightestMagnitude: 1.5, faintestMagnitude: 2.6, diameter: 3.2, opacity: 0.95 },
  { brightestMagnitude: 2.6, faintestMagnitude: 3.6, diameter: 2.2, opacity: 0.8 },
  { brightestMagnitude: 3.6, faintestMagnitude: 4.4, diameter: 1.5, opacity: 0.6 },
];

/** Neighboring stars, which one test culls together. */
type StarTile = { bounds: Cone; directions: Direction[] };

export type StarLayer = { tiles: StarTile[]; diameter: number; opacity: number };

function createTiles(stars: Star[]): StarTile[] {
  const directionsByTile = new Map<string, Direction[]>();
  for (const { direction } of stars) {
    const tileKey = direction.map((coordinate) => Math.floor(coordinate / TILE_SIZE)).join();
    if (!directionsByTile.has(tileKey)) directionsByTile.set(tileKey, []);
    directionsByTile.get(tileKey)?.push(direction);
  }
  return [...directionsByTile.values()].map((directions) => ({ bounds: getBoundingCone(directions), directions }));
}

export function createStarLayers(stars: Star[]): StarLayer[] {
  return LAYER_STYLES.map(({ brightestMagnitude, faintestMagnitude, diameter, opacity }) => ({
    tiles: createTiles(
      stars.filter(({ magnitude }) => magnitude > brightestMagnitude && magnitude <= faintestMagnitude),
    ),
    diameter,
    opacity,
  }));
}

/** Both ends of each line, in order. */
export function getConstellationSegments(constellationId: string): Direction[] {
  return getConstellation(constellationId)
    .lines.flat()
    .map((starIndex) => getStar(starIndex).direction);
}
