import type { ForegroundColor } from '@orbitling/ui';
import type { StormLevel } from './space-weather.types';

export const MAX_KP = 9;
export const WHOLE_KPS = Array.from({ length: MAX_KP + 1 }, (_, kp) => kp);
/** NOAA prints "5 minus", the weakest storm, as 4.67. */
export const MIN_STORM_KP = 4.5;

/**
 * Least-squares fits to NOAA's table of the corrected geomagnetic latitudes of cities. The northern oval reaches farther
 * along `longitude` and the opposite meridian, by `fraction` of its radius.
 */
export const OVAL_CENTERS = { north: { latitude: 83.5, longitude: -82 }, south: { latitude: -77, longitude: 116 } };
export const NORTH_OVAL_STRETCH = { fraction: 0.09, longitude: -86 };

export const STORM_COLORS: Record<StormLevel, ForegroundColor> = {
  calm: 'success',
  unsettled: 'primary',
  minor: 'streak',
  moderate: 'streak',
  strong: 'error',
  severe: 'error',
  extreme: 'pink',
};
