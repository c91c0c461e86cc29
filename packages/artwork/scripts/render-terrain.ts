import { mkdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { TERRAIN_FORMAT, TERRAIN_SITES, type GroundPoint, type TerrainName } from '../src/terrain';
import { OUTPUT_DIRECTORY } from './paths';
import { getBell, getDistance, getRamp, wrapOffset } from './terrain/landforms';
import { TERRAIN_RECIPES } from './terrain/recipes';
import { writeCollectionIndex } from './write-indexes';

export const TERRAIN_COLLECTION = 'terrain';

const { cellCount, cellSize, heightStep, maxHeight } = TERRAIN_FORMAT;
const PLAIN_HEIGHT = 12;
/** A walk starts on a low hill, from which craters and lakes are seen from above. */
const START_HILL = { height: 5.5, radius: 13 };
const SITE_RADIUS = 12;

function getPixel(name: TerrainName, point: GroundPoint): number[] {
  const sampleTerrain = TERRAIN_RECIPES[name];
  const { relief, marking } = sampleTerrain(point);
  const site = TERRAIN_SITES[name].find((candidate) => getDistance(point, candidate) < SITE_RADIUS);
  const leveling = site
    ? (Math.max(0, sampleTerrain(site).relief) - relief) * getRamp(SITE_RADIUS, 3, getDistance(point, site))
    : 0;
  const startHill = START_HILL.height * getBell(Math.hypot(point.x, point.z) / START_HILL.radius);
  const height = Math.min(maxHeight, Math.max(0, PLAIN_HEIGHT + relief + leveling + startHill));
  const stepCount = Math.round(height / heightStep);
  return [Math.floor(stepCount / 256), stepCount % 256, 127.5 * (1 + marking)];
}

/** Writes each world's terrain map in `TERRAIN_FORMAT`. Returns the rendered count. */
export async function renderTerrain(): Promise<number> {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, TERRAIN_COLLECTION);
  const names = Object.keys(TERRAIN_SITES) as TerrainName[];
  mkdirSync(outputDirectory, { recursive: true });
  for (const name of names) {
    const pixels = new Uint8ClampedArray(cellCount ** 2 * 3);
    for (let index = 0; index < cellCount ** 2; index += 1) {
      const point = {
        x: wrapOffset((index % cellCount) * cellSize),
        z: wrapOffset(Math.floor(index / cellCount) * cellSize),
      };
      pixels.set(getPixel(name, point), index * 3);
    }
    await sharp(pixels, { raw: { width: cellCount, height: cellCount, channels: 3 } })
      .webp({ lossless: true })
      .toFile(path.join(outputDirectory, `${name}.webp`));
  }
  writeCollectionIndex(TERRAIN_COLLECTION);
  return names.length;
}
