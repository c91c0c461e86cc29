import type { SurfacePoint } from '../../../components/scene/globe-projection.rules';
import regions from '../data/regions.json';

const MAX_LATITUDE = 52;
const CELLS_PER_DEGREE = 2;

/** The country, sea or ocean at a point, with its article. `null` beyond the latitudes that the station reaches. */
export function findRegionName({ latitude, longitude }: SurfacePoint): string | null {
  // A row runs east from 180° west, as pairs of an index into `names` and a cell count.
  const row = regions.rows[Math.floor((MAX_LATITUDE - latitude) * CELLS_PER_DEGREE)] ?? [];
  let remainingCellCount = Math.floor(((longitude + 180) % 360) * CELLS_PER_DEGREE);
  for (let index = 0; index < row.length; index += 2) {
    const [nameIndex = 0, cellCount = 0] = row.slice(index, index + 2);
    if (remainingCellCount < cellCount) return regions.names[nameIndex] ?? null;
    remainingCellCount -= cellCount;
  }
  return null;
}
