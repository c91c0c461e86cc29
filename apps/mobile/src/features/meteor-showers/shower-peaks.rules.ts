import { Body, HelioVector, RotateVector, Rotation_EQJ_ECL, SphereFromVector } from 'astronomy-engine';
import { addHours } from 'date-fns/addHours';
import { millisecondsInDay } from 'date-fns/constants';
import { wrapDegrees } from '../../platform/angle.rules';
import SHOWERS from './data/showers.json';
import type { Shower, ShowerPeak } from './meteor-showers.types';

const SIDEREAL_YEAR_DAYS = 365.2564;
const MEAN_MS_PER_DEGREE = (SIDEREAL_YEAR_DAYS * millisecondsInDay) / 360;
/** Each refinement divides the error by about 30, from up to four days to under a second. */
const REFINEMENT_COUNT = 4;
/** A peak stays current for this long, so that its night is over in every time zone. */
const PEAK_DURATION_HOURS = 18;

function getSolarLongitude(timeMs: number): number {
  const earthPosition = RotateVector(Rotation_EQJ_ECL(), HelioVector(Body.Earth, new Date(timeMs)));
  return (SphereFromVector(earthPosition).lon + 180) % 360;
}

function findNextPeak({ peakSolarLongitude }: Shower, start: Date): Date {
  const remainingDegrees = (peakSolarLongitude - getSolarLongitude(start.getTime()) + 360) % 360;
  let timeMs = start.getTime() + remainingDegrees * MEAN_MS_PER_DEGREE;
  for (let count = 0; count < REFINEMENT_COUNT; count += 1) {
    timeMs += wrapDegrees(peakSolarLongitude - getSolarLongitude(timeMs)) * MEAN_MS_PER_DEGREE;
  }
  return new Date(timeMs);
}

/** The current or next peak of every shower, soonest first. */
export function getUpcomingPeaks(now: Date): ShowerPeak[] {
  const start = addHours(now, -PEAK_DURATION_HOURS);
  return SHOWERS.map((shower) => ({ shower, instant: findNextPeak(shower, start) })).sort(
    (first, second) => first.instant.getTime() - second.instant.getTime(),
  );
}

export function getActivePeriod({ shower, instant }: ShowerPeak): { start: Date; end: Date } {
  return { start: addHours(instant, -24 * shower.daysBeforePeak), end: addHours(instant, 24 * shower.daysAfterPeak) };
}
