import type { ForegroundColor } from '@orbitling/ui';
import type { StormLevel } from './space-weather.types';

export const MAX_KP = 9;
export const WHOLE_KPS = Array.from({ length: MAX_KP + 1 }, (_, kp) => kp);
/** NOAA prints "5 minus", the weakest storm, as 4.67. */
export const MIN_STORM_KP = 4.5;

/** The north pole of the centered dipole of IGRF-14, epoch 2025. */
export const GEOMAGNETIC_POLE = { latitude: 80.8, longitude: -72.8 };

export const STORM_COLORS: Record<StormLevel, ForegroundColor> = {
  calm: 'success',
  unsettled: 'primary',
  minor: 'streak',
  moderate: 'streak',
  strong: 'error',
  severe: 'error',
  extreme: 'pink',
};
