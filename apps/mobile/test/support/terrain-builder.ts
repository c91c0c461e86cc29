const CELL_COUNT = 64;

/** A terrain of 1 m cells whose height at (x, z) is `getHeight(x, z)`. */
export function createTerrain(getHeight = () => 10, overrides = {}) {
  const heights = Float32Array.from({ length: CELL_COUNT ** 2 }, (_, index) =>
    getHeight(index % CELL_COUNT, Math.floor(index / CELL_COUNT)),
  );
  return { heightMap: { cellCount: CELL_COUNT, cellSize: 1, heights }, gravity: 9.81, liquidLevel: 0, ...overrides };
}
