import { Body, MakeTime, SearchAltitude, SearchHourAngle } from 'astronomy-engine';
import type { Coordinates } from './observer-location.types';
import { getSkyPosition, toObserver } from './sky-position.rules';

/** The Sun's altitude at the end of nautical twilight, in degrees. */
export const DARK_SUN_ALTITUDE = -12;
const MIDNIGHT_HOUR_ANGLE = 12;
const HALF_DAY = 0.5;

export type DarkHours = { start: Date; end: Date };

/** The dark hours around the solar midnight nearest to `instant`, or `null` when that night stays bright. */
export function getNearestDarkHours(instant: Date, coordinates: Coordinates): DarkHours | null {
  const observer = toObserver(coordinates);
  const searchStart = MakeTime(instant).AddDays(-HALF_DAY);
  const midnight = SearchHourAngle(Body.Sun, observer, MIDNIGHT_HOUR_ANGLE, searchStart).time;
  if (getSkyPosition(Body.Sun, midnight.date, coordinates).altitude > DARK_SUN_ALTITUDE) return null;

  const dusk = SearchAltitude(Body.Sun, observer, -1, midnight, -HALF_DAY, DARK_SUN_ALTITUDE);
  const dawn = SearchAltitude(Body.Sun, observer, +1, midnight, HALF_DAY, DARK_SUN_ALTITUDE);
  // A polar night has no dusk or dawn, and counts from noon to noon.
  return { start: (dusk ?? midnight.AddDays(-HALF_DAY)).date, end: (dawn ?? midnight.AddDays(HALF_DAY)).date };
}

/** The dark hours in progress at `now`, or else those of the coming night. `null` when that night stays bright. */
export function getTonightDarkHours(now: Date, coordinates: Coordinates): DarkHours | null {
  const nearest = getNearestDarkHours(now, coordinates);
  if (nearest && nearest.end > now) return nearest;
  return getNearestDarkHours(MakeTime(now).AddDays(HALF_DAY).date, coordinates);
}
