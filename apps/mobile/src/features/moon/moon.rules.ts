import {
  Body,
  Illumination,
  KM_PER_AU,
  MoonPhase as getCycleAngle,
  NextMoonQuarter,
  SearchMoonQuarter,
  SearchRiseSet,
} from 'astronomy-engine';
import { millisecondsInDay } from 'date-fns/constants';
import type { LocalDate } from '../../platform/local-date.rules';
import type { ObserverLocation } from '../observer-location/observer-location.types';
import { toObserverInstant } from '../observer-location/observer-time.rules';
import { getSkyPosition, toObserver } from '../observer-location/sky-position.rules';
import type { MoonPhase, PhaseEvent, PhaseName, PrincipalPhase } from './moon.types';

const QUARTER_ANGLE = 90;
/** The geometric altitude of the center of the disc at moonrise, in degrees. */
const RISE_ALTITUDE = -0.83;

/** `rise` or `set` is `null` when that calendar day has none. */
export type RiseAndSet = { rise: Date | null; set: Date | null; isAlwaysUp: boolean };

export function getMoonPhase(date: Date): MoonPhase {
  const { phase_fraction: illuminatedFraction, geo_dist: distanceAu } = Illumination(Body.Moon, date);
  return { illuminatedFraction, cycleAngle: getCycleAngle(date), distanceKm: distanceAu * KM_PER_AU };
}

/** The quarter of the cycle that contains `cycleAngle`: the phase that starts it, and the phase that fills it. */
function getQuarter(cycleAngle: number): { principal: PrincipalPhase; intermediate: PhaseName } {
  if (cycleAngle < 90) return { principal: 'new', intermediate: 'waxing-crescent' };
  if (cycleAngle < 180) return { principal: 'first-quarter', intermediate: 'waxing-gibbous' };
  if (cycleAngle < 270) return { principal: 'full', intermediate: 'waning-gibbous' };
  return { principal: 'last-quarter', intermediate: 'waning-crescent' };
}

/** A principal phase is an instant, and names the whole calendar day on which it falls at `location`. */
export function getPhaseName(date: LocalDate, location: ObserverLocation): PhaseName {
  const atStart = getQuarter(getCycleAngle(toObserverInstant(date, 0, location)));
  const atEnd = getQuarter(getCycleAngle(toObserverInstant(date, 24, location)));
  return atStart.principal === atEnd.principal ? atEnd.intermediate : atEnd.principal;
}

/** The next `count` principal phases after `start`. */
export function getNextPhases(start: Date, count: number): PhaseEvent[] {
  let latest = SearchMoonQuarter(start);
  const quarters = [latest];
  while (quarters.length < count) {
    latest = NextMoonQuarter(latest);
    quarters.push(latest);
  }
  return quarters.map(({ quarter, time }) => {
    const cycleAngle = quarter * QUARTER_ANGLE;
    return { name: getQuarter(cycleAngle).principal, instant: time.date, cycleAngle };
  });
}

export function getRiseAndSet(date: LocalDate, location: ObserverLocation): RiseAndSet {
  const start = toObserverInstant(date, 0, location);
  const lengthDays = (toObserverInstant(date, 24, location).getTime() - start.getTime()) / millisecondsInDay;
  const rise = SearchRiseSet(Body.Moon, toObserver(location), +1, start, lengthDays)?.date ?? null;
  const set = SearchRiseSet(Body.Moon, toObserver(location), -1, start, lengthDays)?.date ?? null;
  return {
    rise,
    set,
    isAlwaysUp: !rise && !set && getSkyPosition(Body.Moon, start, location).altitude > RISE_ALTITUDE,
  };
}
