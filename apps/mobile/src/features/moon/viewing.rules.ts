import { Body } from 'astronomy-engine';
import type { LocalDate } from '../../platform/local-date.rules';
import { findMaximumSample, sampleNight, type NightSample } from '../observer-location/night-samples.rules';
import type { ObserverLocation } from '../observer-location/observer-location.types';
import { getSkyPosition } from '../observer-location/sky-position.rules';
import type { Viewing } from './moon.types';

/** Below this illuminated fraction, the crescent is lost in twilight. */
const MIN_VISIBLE_FRACTION = 0.02;
/** A thinner Moon is too close to the Sun to send a child looking for it by day. */
const MIN_DAYTIME_FRACTION = 0.45;
const DUSK_SUN_ALTITUDE = -5;
/** Clear of most trees and roofs, in degrees. */
const CLEAR_ALTITUDE = 12;
const MIN_ALTITUDE = 2;
/** In the hours of `NightSample`. */
const EVENING_END_HOUR = 22;
const MIDNIGHT_HOUR = 24;

function getHighestSample(samples: NightSample[]): NightSample {
  return findMaximumSample(samples, ({ moon }) => moon.altitude);
}

/** Prefers the hours when children are awake: the earliest of the evening, then the latest of the morning. */
function findBestSample(samples: NightSample[]): NightSample | undefined {
  const risenSamples = samples.filter(({ moon }) => moon.altitude >= MIN_ALTITUDE);
  if (risenSamples.length === 0) return undefined;
  const clearSamples = risenSamples.filter(({ moon }) => moon.altitude >= CLEAR_ALTITUDE);
  return (
    clearSamples.find(({ hour }) => hour <= EVENING_END_HOUR) ?? clearSamples.at(-1) ?? getHighestSample(risenSamples)
  );
}

function toViewing(kind: Viewing['kind'], { instant, moon }: NightSample): Viewing {
  return { kind, instant, ...moon };
}

/** The best time to see the Moon in the night that starts on `date`, or by daylight when it is up only then. */
export function getNightViewing(date: LocalDate, illuminatedFraction: number, location: ObserverLocation): Viewing {
  const samples = sampleNight(date, location);
  if (illuminatedFraction < MIN_VISIBLE_FRACTION) return toViewing('too-thin', getHighestSample(samples));

  const bestSample =
    findBestSample(samples.filter(({ sunAltitude }) => sunAltitude <= DUSK_SUN_ALTITUDE)) ??
    findBestSample(illuminatedFraction >= MIN_DAYTIME_FRACTION ? samples : []);
  if (!bestSample) return toViewing('below-horizon', getHighestSample(samples));
  return toViewing(bestSample.hour < MIDNIGHT_HOUR ? 'evening' : 'morning', bestSample);
}

/** `null` when the Moon cannot be seen at `now`. */
export function getCurrentViewing(now: Date, illuminatedFraction: number, location: ObserverLocation): Viewing | null {
  const moon = getSkyPosition(Body.Moon, now, location);
  const isDusk = getSkyPosition(Body.Sun, now, location).altitude <= DUSK_SUN_ALTITUDE;
  const isBrightEnough = illuminatedFraction >= (isDusk ? MIN_VISIBLE_FRACTION : MIN_DAYTIME_FRACTION);
  return moon.altitude >= MIN_ALTITUDE && isBrightEnough ? { kind: 'now', instant: now, ...moon } : null;
}
