/** Jupiter has 1,321 times Earth's volume (NASA's planetary fact sheets), which the lesson rounds. */
export const JUPITER_CAPACITY = 1300;
export const JUPITER_WIDTH_IN_EARTHS = Math.cbrt(JUPITER_CAPACITY);
const EARTHS_PER_SECOND = 180;

export function pourEarths(earthCount: number, elapsedSeconds: number): number {
  'worklet';
  return Math.min(JUPITER_CAPACITY, earthCount + EARTHS_PER_SECOND * elapsedSeconds);
}

/** The depth that `earthCount` Earths fill, as a share h of Jupiter's diameter. A sphere fills as h²(3 - 2h). */
export function getFillLevel(earthCount: number): number {
  'worklet';
  return 0.5 + Math.sin(Math.asin((2 * earthCount) / JUPITER_CAPACITY - 1) / 3);
}
