/** A repeatable number in [0, 1) for scattering things. */
export function getNoise(seed: number): number {
  'worklet';
  return Math.abs(Math.sin(seed * 12.9898 + 1) * 43_758.5453) % 1;
}
