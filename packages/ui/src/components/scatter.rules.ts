function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed) * 10000) % 1;
}

/** A repeatable, irregular point in the unit square, for decoration. */
export function getScatterPoint(index: number): { x: number; y: number } {
  return { x: getNoise(index * 2 + 1), y: getNoise(index * 2 + 2) };
}
