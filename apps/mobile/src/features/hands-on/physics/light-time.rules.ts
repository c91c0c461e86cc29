const LIGHT_KILOMETERS_PER_SECOND = 299_792.458;
/** From Earth. The Moon's and Mars's are averages; Voyager 1's is for November 2026. */
const DISTANCES_KILOMETERS = { moon: 384_400, mars: 225e6, voyager: 25.9e9 };

type SignalTargetId = keyof typeof DISTANCES_KILOMETERS;

export function getLightSeconds(targetId: SignalTargetId): number {
  'worklet';
  return DISTANCES_KILOMETERS[targetId] / LIGHT_KILOMETERS_PER_SECOND;
}
