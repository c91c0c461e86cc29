import { FULL_TURN, RADIANS_PER_DEGREE } from '../../../platform/angle.rules';

export type Hemisphere = 'north' | 'south';

type Season = 'summer' | 'fall' | 'winter' | 'spring' | 'seasonless';

export const EARTH_TILT_DEGREES = 23.4;
export const MONTHS_PER_YEAR = 12;
/** June 21. A `month` is 0 on January 1 and 12 a year later. */
export const JUNE_SOLSTICE_MONTH = 5.68;
/** Land and sea warm slowly, so the weather follows the sunlight by about 25 days. */
const SEASONAL_LAG_MONTHS = 0.82;
const MINIMUM_TILT_DEGREES = 2;

/** The latitude, in degrees north, at which the Sun is overhead at noon. */
export function getSubsolarLatitude(tiltDegrees: number, month: number): number {
  'worklet';
  const orbitAngle = ((month - JUNE_SOLSTICE_MONTH) / MONTHS_PER_YEAR) * FULL_TURN;
  return Math.asin(Math.sin(tiltDegrees * RADIANS_PER_DEGREE) * Math.cos(orbitAngle)) / RADIANS_PER_DEGREE;
}

/** Summer is the quarter of the year that follows a hemisphere's strongest sunlight, and winter its weakest. */
export function getSeason(tiltDegrees: number, month: number, hemisphere: Hemisphere): Season {
  'worklet';
  if (tiltDegrees < MINIMUM_TILT_DEGREES) return 'seasonless';
  const sign = hemisphere === 'north' ? 1 : -1;
  const sunlightMonth = month - SEASONAL_LAG_MONTHS;
  const leanDegrees = sign * getSubsolarLatitude(tiltDegrees, sunlightMonth);
  const summerLeanDegrees = getSubsolarLatitude(tiltDegrees, JUNE_SOLSTICE_MONTH + MONTHS_PER_YEAR / 8);
  if (leanDegrees >= summerLeanDegrees) return 'summer';
  if (leanDegrees <= -summerLeanDegrees) return 'winter';
  return sign * getSubsolarLatitude(tiltDegrees, sunlightMonth + 1) > leanDegrees ? 'spring' : 'fall';
}
