/** In radians. */
export const FULL_TURN = 2 * Math.PI;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** The equivalent angle from −180 to 180 degrees. */
export function wrapDegrees(degrees: number): number {
  'worklet';
  return degrees - 360 * Math.round(degrees / 360);
}

/** Interpolates along the shorter arc. */
export function interpolateDegrees(start: number, end: number, fraction: number): number {
  'worklet';
  return start + wrapDegrees(end - start) * fraction;
}

/** The angle equivalent to `degrees` that is the shortest turn from `currentDegrees`. */
export function unwrapDegrees(degrees: number, currentDegrees: number): number {
  return currentDegrees + wrapDegrees(degrees - currentDegrees);
}
