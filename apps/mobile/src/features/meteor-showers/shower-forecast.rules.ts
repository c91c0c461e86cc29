import { addHours } from 'date-fns/addHours';
import { max } from 'date-fns/max';
import { RADIANS_PER_DEGREE } from '../../platform/angle.rules';
import { getRangeFraction } from '../../platform/interpolation.rules';
import { getMoonPhase } from '../moon/moon.rules';
import { DARK_SUN_ALTITUDE } from '../observer-location/dark-hours.rules';
import { findMaximumSample, sampleNight, type NightSample } from '../observer-location/night-samples.rules';
import type { ObserverLocation } from '../observer-location/observer-location.types';
import { toObserverDate } from '../observer-location/observer-time.rules';
import { toSkyPosition } from '../observer-location/sky-rotation.rules';
import type { Moonlight, ShowerForecast, ShowerPeak, ShowerSample, Visibility } from './meteor-showers.types';

/** Magnitudes by which the faintest visible star falls short of 6.5, for which zenithal rates are defined. */
const COUNTRYSIDE_LOSS = 0.5;
const FULL_MOON_LOSS = 2;
const TWILIGHT_LOSS_PER_DEGREE = 0.2;

/** Altitudes in degrees. */
const TWILIGHT_END_ALTITUDE = -18;
const DUSK_ALTITUDE = -6;
const FULL_GLARE_ALTITUDE = 5;
const MIN_RADIANT_ALTITUDE = 3;
const GOOD_RADIANT_ALTITUDE = 25;

/** A night without dusk still has the hours around its darkest moment. */
const MIN_HALF_NIGHT_HOURS = 2;
const BEDTIME_HOUR = 21;
const NIGHT_END_HOUR = 8;

function getHeightFactor(altitude: number): number {
  return Math.max(0, Math.sin(altitude * RADIANS_PER_DEGREE));
}

function getMagnitudeLoss({ sunAltitude, moon }: NightSample, illuminatedFraction: number): number {
  const twilightLoss = Math.max(0, sunAltitude - TWILIGHT_END_ALTITUDE) * TWILIGHT_LOSS_PER_DEGREE;
  const moonLoss = FULL_MOON_LOSS * illuminatedFraction ** 2 * getRangeFraction(moon.altitude, 0, FULL_GLARE_ALTITUDE);
  return COUNTRYSIDE_LOSS + twilightLoss + moonLoss;
}

function removeDaylight(samples: NightSample[]): NightSample[] {
  const darkestHour = findMaximumSample(samples, ({ sunAltitude }) => -sunAltitude).hour;
  return samples.filter(
    ({ sunAltitude, hour }) => sunAltitude <= DUSK_ALTITUDE || Math.abs(hour - darkestHour) <= MIN_HALF_NIGHT_HOURS,
  );
}

/** The whole number of meteors an hour that the app shows: 0 in twilight or with the radiant down, else at least 1. */
export function getMeteorCount({ sunAltitude, radiant, hourlyRate }: ShowerSample): number {
  if (sunAltitude > DARK_SUN_ALTITUDE || radiant.altitude < MIN_RADIANT_ALTITUDE) return 0;
  return hourlyRate < 20 ? Math.max(1, Math.round(hourlyRate)) : 5 * Math.round(hourlyRate / 5);
}

function hasMeteors(sample: ShowerSample): boolean {
  return getMeteorCount(sample) > 0;
}

function getVisibility(samples: ShowerSample[]): Visibility {
  const darkSamples = samples.filter(({ sunAltitude }) => sunAltitude <= DARK_SUN_ALTITUDE);
  if (darkSamples.length === 0) return 'no-dark-sky';
  if (!darkSamples.some(hasMeteors)) return 'below-horizon';
  return darkSamples.some(({ radiant }) => radiant.altitude >= GOOD_RADIANT_ALTITUDE) ? 'good' : 'low-radiant';
}

function getMoonlight({ moon }: NightSample, illuminatedFraction: number): Moonlight {
  if (illuminatedFraction < 0.3) return 'faint';
  if (moon.altitude <= 0) return 'moon-down';
  return illuminatedFraction < 0.7 ? 'moderate' : 'bright';
}

/** For the night nearest to `peak`, or for the coming night once that one is over. */
export function getShowerForecast(peak: ShowerPeak, now: Date, location: ObserverLocation): ShowerForecast {
  const { shower, instant } = peak;
  const nightDate = toObserverDate(max([addHours(instant, -12), addHours(now, -NIGHT_END_HOUR)]), location);
  const moonPhase = getMoonPhase(instant);
  const samples = removeDaylight(sampleNight(nightDate, location)).map((sample) => {
    const radiant = toSkyPosition(shower, sample.siderealAngle, location.latitude);
    const skyFactor = shower.populationIndex ** -getMagnitudeLoss(sample, moonPhase.illuminatedFraction);
    return {
      ...sample,
      radiant,
      hourlyRate: shower.zenithalHourlyRate * getHeightFactor(radiant.altitude) * skyFactor,
    };
  });
  const visibility = getVisibility(samples);
  const bestSample = isWatchable(visibility)
    ? findMaximumSample(samples.filter(hasMeteors), ({ hourlyRate }) => hourlyRate)
    : findMaximumSample(samples, ({ sunAltitude }) => -sunAltitude);
  const moonlight = getMoonlight(bestSample, moonPhase.illuminatedFraction);
  return { ...peak, nightDate, samples, bestSample, visibility, moonPhase, moonlight };
}

export function isWatchable(visibility: Visibility): boolean {
  return visibility === 'good' || visibility === 'low-radiant';
}

/** The last chance of meteors before bedtime, when the best time is later. */
export function findBedtimeSample({ samples, bestSample }: ShowerForecast): ShowerSample | undefined {
  if (bestSample.hour <= BEDTIME_HOUR) return undefined;
  return samples.filter((sample) => sample.hour <= BEDTIME_HOUR && hasMeteors(sample)).at(-1);
}
