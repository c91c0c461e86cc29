import type { GroundPoint, TERRAIN_FORMAT } from '@orbitling/artwork';
import type { HeightMap } from './surface-walk.types';

/** `pixels` holds the RGBA bytes of a terrain map. */
export function decodeHeightMap(
  pixels: ArrayLike<number>,
  { cellCount, cellSize, heightStep }: typeof TERRAIN_FORMAT,
): HeightMap {
  const heights = new Float32Array(cellCount * cellCount);
  for (let index = 0; index < heights.length; index += 1)
    heights[index] = ((pixels[index * 4] ?? 0) * 256 + (pixels[index * 4 + 1] ?? 0)) * heightStep;
  return { cellCount, cellSize, heights };
}

function getCellHeight({ cellCount, heights }: HeightMap, column: number, row: number): number {
  'worklet';
  const wrappedColumn = column - cellCount * Math.floor(column / cellCount);
  const wrappedRow = row - cellCount * Math.floor(row / cellCount);
  return heights[wrappedRow * cellCount + wrappedColumn] ?? 0;
}

/** Interpolates bilinearly and repeats, as the terrain shader's sampler does on the same map. */
export function getGroundHeight(heightMap: HeightMap, { x, z }: GroundPoint): number {
  'worklet';
  const column = Math.floor(x / heightMap.cellSize);
  const row = Math.floor(z / heightMap.cellSize);
  const eastWeight = x / heightMap.cellSize - column;
  const northWeight = z / heightMap.cellSize - row;
  const getRowHeight = (rowIndex: number): number =>
    getCellHeight(heightMap, column, rowIndex) * (1 - eastWeight) +
    getCellHeight(heightMap, column + 1, rowIndex) * eastWeight;
  return getRowHeight(row) * (1 - northWeight) + getRowHeight(row + 1) * northWeight;
}
