import { LIGHT_KM_PER_SECOND, MEAN_LUNAR_DISTANCE_KM } from '../../../platform/astronomy.constants';

/** From Earth. The Moon's and Mars's are averages; Voyager 1's is for November 2026. */
const DISTANCES_KILOMETERS = { moon: MEAN_LUNAR_DISTANCE_KM, mars: 225e6, voyager: 25.9e9 };

type SignalTargetId = keyof typeof DISTANCES_KILOMETERS;

export function getLightSeconds(targetId: SignalTargetId): number {
  'worklet';
  return DISTANCES_KILOMETERS[targetId] / LIGHT_KM_PER_SECOND;
}
