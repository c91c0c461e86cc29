import { Body, Equator, MakeTime, RotateVector, Rotation_EQD_EQJ, SiderealTime, Vector } from 'astronomy-engine';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { clamp } from 'date-fns/clamp';
import { millisecondsInMinute } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { toGlobeVector } from '../../components/scene/globe-projection.rules';
import { blendDirections, getSkyDirection } from '../../components/scene/sky-projection.rules';
import type { Axes, Direction } from '../../components/scene/sky-projection.types';
import { DEGREES_PER_HOUR } from '../../platform/astronomy.constants';
import { getTonightDarkHours, type DarkHours } from '../observer-location/dark-hours.rules';
import type { ObserverLocation } from '../observer-location/observer-location.types';
import { formatObserverTime, toObserverDate, toObserverInstant } from '../observer-location/observer-time.rules';
import { toObserver } from '../observer-location/sky-position.rules';
import type { Night, SkyBody } from './constellations.types';
import BODY_ROWS from './data/bodies.json';

/** Times are shown and searched in steps of this size. */
export const TIME_STEP_MINUTES = 10;
export const TIME_STEP_MS = TIME_STEP_MINUTES * millisecondsInMinute;

const BODY_NAMES = ['Moon', 'Mercury', 'Venus', 'Mars', 'Jupiter', 'Saturn'] as const;
const TRACK_SEGMENT_COUNT = 6;
const EVENING_HOUR = 21;
const BRIGHT_NIGHT_END_HOUR = 3;
const SIDEREAL_DEGREES_PER_MINUTE = 0.2506845;

/** The hours that the chart shows when the sky does not get dark. */
function getBrightNightHours(now: Date, location: ObserverLocation): DarkHours {
  const eveningDate = toObserverDate(addHours(now, -BRIGHT_NIGHT_END_HOUR), location);
  const start = toObserverInstant(eveningDate, EVENING_HOUR, location);
  return { start, end: addHours(start, 24 - EVENING_HOUR + BRIGHT_NIGHT_END_HOUR) };
}

/** `now` once the night has begun; before that, the time of the night that is closest to 9 PM. */
function getDefaultInstant(now: Date, hours: DarkHours, location: ObserverLocation): Date {
  // Dusk can fall after midnight, so the evening's date is taken from the middle of the night.
  const middle = new Date((hours.start.getTime() + hours.end.getTime()) / 2);
  const evening = toObserverInstant(toObserverDate(addHours(middle, -12), location), EVENING_HOUR, location);
  return clamp(now >= hours.start ? now : evening, hours);
}

function getEquatorAxes(instant: Date): Axes {
  const time = MakeTime(instant);
  const rotation = Rotation_EQD_EQJ(time);
  function rotateAxis(...axis: Direction): Direction {
    const { x, y, z } = RotateVector(rotation, new Vector(...axis, time));
    return [x, y, z];
  }
  return [rotateAxis(1, 0, 0), rotateAxis(0, 1, 0), rotateAxis(0, 0, 1)];
}

function createBody(
  name: keyof typeof BODY_ROWS,
  start: Date,
  durationMinutes: number,
  location: ObserverLocation,
): SkyBody {
  const track = Array.from({ length: TRACK_SEGMENT_COUNT + 1 }, (_, index) => {
    const instant = addMinutes(start, (durationMinutes * index) / TRACK_SEGMENT_COUNT);
    const { ra, dec } = Equator(Body[name], instant, toObserver(location), false, true);
    return toGlobeVector({ longitude: ra * DEGREES_PER_HOUR, latitude: dec });
  });
  return { ...BODY_ROWS[name], kind: 'body', track };
}

/** The night in progress at `now`, or else the coming one. */
export function createNight(now: Date, location: ObserverLocation): Night {
  const darkHours = getTonightDarkHours(now, location);
  const hours = darkHours ?? getBrightNightHours(now, location);
  const start = new Date(Math.floor(hours.start.getTime() / TIME_STEP_MS) * TIME_STEP_MS);
  const end = new Date(Math.ceil(hours.end.getTime() / TIME_STEP_MS) * TIME_STEP_MS);
  const durationMinutes = differenceInMinutes(end, start);
  return {
    startMs: start.getTime(),
    durationMinutes,
    defaultMinute: differenceInMinutes(getDefaultInstant(now, { start, end }, location), start),
    isDark: darkHours !== null,
    latitude: location.latitude,
    equatorAxes: getEquatorAxes(start),
    startSiderealAngle: SiderealTime(start) * DEGREES_PER_HOUR + location.longitude,
    sun: createBody('Sun', start, durationMinutes, location),
    bodies: BODY_NAMES.map((name) => createBody(name, start, durationMinutes, location)),
  };
}

/** Every time step of the night, including its start and its end. */
export function getStepMinutes({ durationMinutes }: Night): number[] {
  return Array.from({ length: durationMinutes / TIME_STEP_MINUTES + 1 }, (_, index) => index * TIME_STEP_MINUTES);
}

/** "9:40 PM", at the time step nearest to `minute`. */
export function formatNightTime(night: Night, minute: number, location: ObserverLocation): string {
  return formatObserverTime(new Date(night.startMs + Math.round(minute / TIME_STEP_MINUTES) * TIME_STEP_MS), location);
}

export function getHorizonAxes(night: Night, minute: number): Axes {
  'worklet';
  const siderealAngle = night.startSiderealAngle + minute * SIDEREAL_DEGREES_PER_MINUTE;
  return [
    getSkyDirection(night.equatorAxes, siderealAngle, night.latitude + 90),
    getSkyDirection(night.equatorAxes, siderealAngle + 90, 0),
    getSkyDirection(night.equatorAxes, siderealAngle, night.latitude),
  ];
}

/** Interpolates the body's track, because astronomy-engine cannot run on the UI thread. */
export function getBodyDirection({ track }: SkyBody, night: Night, minute: number): Direction {
  'worklet';
  const position = (minute / night.durationMinutes) * (track.length - 1);
  return blendDirections(
    track,
    track.map((_, index) => Math.max(0, 1 - Math.abs(index - position))),
  );
}
