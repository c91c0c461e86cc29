import { getGroundDistance } from '../compass.rules';
import { getGroundHeight } from '../height-map.rules';
import type { Terrain } from '../surface-walk.types';
import type { Camera } from './camera.rules';

/** The ground is a grid with one rock a cell. The cells within `CELL_REACH` of the walker's are drawn. */
const CELL_METERS = 12;
const CELL_REACH = 2;
const VISIBLE_METERS = CELL_METERS * CELL_REACH;
const GROWTH_METERS = 8;

export const MAX_ROCK_COUNT = 12;

function hashSeed(seed: number): number {
  'worklet';
  return Math.abs(Math.sin(seed) * 9973) % 1;
}

/**
 * Returns x, y, z and radius for each rock in front of the camera, padded with zeros to `MAX_ROCK_COUNT` rocks. A rock
 * shrinks to nothing before its cell is dropped.
 */
export function getVisibleRocks({ eye, forward }: Camera, { heightMap, liquidLevel }: Terrain): number[] {
  'worklet';
  const viewpoint = { x: eye[0], z: eye[2] };
  const centerColumn = Math.floor(viewpoint.x / CELL_METERS);
  const centerRow = Math.floor(viewpoint.z / CELL_METERS);
  const values: number[] = [];
  for (let row = centerRow - CELL_REACH; row <= centerRow + CELL_REACH; row += 1) {
    for (let column = centerColumn - CELL_REACH; column <= centerColumn + CELL_REACH; column += 1) {
      const seed = column * 91.7 + row * 47.3 + getGroundHeight(heightMap, { x: column, z: row });
      const point = { x: (column + hashSeed(seed)) * CELL_METERS, z: (row + hashSeed(seed + 1)) * CELL_METERS };
      const height = getGroundHeight(heightMap, point);
      const growth = Math.min(1, (VISIBLE_METERS - getGroundDistance(viewpoint, point)) / GROWTH_METERS);
      const isInFront = (point.x - viewpoint.x) * forward[0] + (point.z - viewpoint.z) * forward[2] > -1;
      if (isInFront && growth > 0 && height >= liquidLevel)
        values.push(point.x, height, point.z, (0.35 + 0.65 * hashSeed(seed + 2)) * growth);
    }
  }
  return Array.from({ length: MAX_ROCK_COUNT * 4 }, (_, index) => values[index] ?? 0);
}
