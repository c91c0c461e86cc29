export function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

/** Where `value` lies between `start` and `end`, clamped to [0, 1]. */
export function getRangeFraction(value: number, start: number, end: number): number {
  'worklet';
  return clampValue((value - start) / (end - start), 0, 1);
}

/** Eases from 0 at `start` to 1 at `end`. */
export function getSmoothStep(value: number, start: number, end: number): number {
  'worklet';
  const fraction = getRangeFraction(value, start, end);
  return fraction * fraction * (3 - 2 * fraction);
}

export function interpolateValue(start: number, end: number, fraction: number): number {
  'worklet';
  return start + (end - start) * fraction;
}

/** Equal steps of `fraction` multiply the result by equal factors, as a steady zoom does. */
export function interpolateGeometrically(start: number, end: number, fraction: number): number {
  'worklet';
  return start ** (1 - fraction) * end ** fraction;
}
