import { Body, Equator, SiderealTime } from 'astronomy-engine';
import { addMinutes } from 'date-fns/addMinutes';
import { minutesInDay } from 'date-fns/constants';
import type { SkyPosition } from '../../components/scene/sky-projection.types';
import { interpolateDegrees } from '../../platform/angle.rules';
import { DEGREES_PER_HOUR } from '../../platform/astronomy.constants';
import type { LocalDate } from '../../platform/local-date.rules';
import type { ObserverLocation } from './observer-location.types';
import { toObserverInstant } from './observer-time.rules';
import { toObserver } from './sky-position.rules';
import { toSkyPosition, type EquatorialPoint } from './sky-rotation.rules';

const SAMPLE_MINUTES = 30;
const NOON_HOUR = 12;
const SIDEREAL_DEGREES_PER_DAY = 360.9856;

export type NightSample = {
  instant: Date;
  /** Hours since the start of the night's first calendar day: 12 to 36. */
  hour: number;
  /** The local sidereal time, in degrees. */
  siderealAngle: number;
  sunAltitude: number;
  moon: SkyPosition;
  moonPoint: EquatorialPoint;
};

/** The position of `body` at a fraction of the day after `start`. For the Moon it is within a few degrees. */
function createDayTrack(body: Body, start: Date, location: ObserverLocation): (fraction: number) => EquatorialPoint {
  const first = Equator(body, start, toObserver(location), true, false);
  const last = Equator(body, addMinutes(start, minutesInDay), toObserver(location), true, false);
  return (fraction) => ({
    rightAscension: interpolateDegrees(first.ra * DEGREES_PER_HOUR, last.ra * DEGREES_PER_HOUR, fraction),
    declination: interpolateDegrees(first.dec, last.dec, fraction),
  });
}

/** The sky every half hour, from noon on `date` to the next noon. */
export function sampleNight(date: LocalDate, location: ObserverLocation): NightSample[] {
  const start = toObserverInstant(date, NOON_HOUR, location);
  const startAngle = SiderealTime(start) * DEGREES_PER_HOUR + location.longitude;
  const getSunPoint = createDayTrack(Body.Sun, start, location);
  const getMoonPoint = createDayTrack(Body.Moon, start, location);

  return Array.from({ length: minutesInDay / SAMPLE_MINUTES }, (_, index) => {
    const fraction = (index * SAMPLE_MINUTES) / minutesInDay;
    const siderealAngle = startAngle + fraction * SIDEREAL_DEGREES_PER_DAY;
    const moonPoint = getMoonPoint(fraction);
    return {
      instant: addMinutes(start, index * SAMPLE_MINUTES),
      hour: NOON_HOUR + (index * SAMPLE_MINUTES) / 60,
      siderealAngle,
      sunAltitude: toSkyPosition(getSunPoint(fraction), siderealAngle, location.latitude).altitude,
      moon: toSkyPosition(moonPoint, siderealAngle, location.latitude),
      moonPoint,
    };
  });
}

/** The first sample with the greatest `getValue`. `samples` must not be empty. */
export function findMaximumSample<Sample>(samples: readonly Sample[], getValue: (sample: Sample) => number): Sample {
  return samples.reduce((maximum, sample) => (getValue(sample) > getValue(maximum) ? sample : maximum));
}
