import { getRangeFraction, interpolateValue } from '../../../platform/interpolation.rules';

type StormStage = 'calm' | 'approaching' | 'striking' | 'glowing';

/** Seconds after a storm is sent. */
export const STORM_TIMELINE = { arrival: 1, peak: 1.8, passing: 3.6, passed: 5, fading: 7, end: 8 };
/** A severe storm presses about 20 times as hard as the calm solar wind. */
const MAXIMUM_PRESSURE_RATIO = 20;
const FLARING = 1.15;

export function getStormStage(stormSeconds: number): StormStage {
  'worklet';
  if (stormSeconds < STORM_TIMELINE.arrival) return 'approaching';
  if (stormSeconds < STORM_TIMELINE.passing) return 'striking';
  return stormSeconds < STORM_TIMELINE.end ? 'glowing' : 'calm';
}

/**
 * The distance from Earth to the sunward edge of its field, as a share of the calm distance. A dipole balances the
 * wind at a distance proportional to pressure^(-1/6). `strength` is in [0, 1].
 */
export function getStandoffRatio(strength: number, stormSeconds: number): number {
  'worklet';
  const { arrival, peak, passing, passed } = STORM_TIMELINE;
  const impact = getRangeFraction(stormSeconds, arrival, peak) - getRangeFraction(stormSeconds, passing, passed);
  return (MAXIMUM_PRESSURE_RATIO ** (strength * impact)) ** (-1 / 6);
}

/** In [0, 1]. Auroras outlast the storm, because the field releases stored energy. */
export function getAuroraBrightness(strength: number, stormSeconds: number): number {
  'worklet';
  const { peak, passing, fading, end } = STORM_TIMELINE;
  const activity = getRangeFraction(stormSeconds, peak, passing) - getRangeFraction(stormSeconds, fading, end);
  return activity * interpolateValue(0.4, 1, strength);
}

/** Half the width of the field's parabolic boundary at `x`, which is 0 at Earth and negative toward the Sun. */
export function getShieldHalfWidth(x: number, standoff: number): number {
  'worklet';
  return FLARING * Math.sqrt(standoff * Math.max(0, x + standoff));
}

/** How far from the Sun-Earth line a particle that started at `startOffset` passes `x`. */
export function getDeflectedOffset(startOffset: number, x: number, standoff: number): number {
  'worklet';
  return (startOffset < 0 ? -1 : 1) * Math.hypot(startOffset, getShieldHalfWidth(x, standoff));
}
