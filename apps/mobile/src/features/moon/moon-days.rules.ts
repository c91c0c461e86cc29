import { MoonPhase as getCycleAngle } from 'astronomy-engine';
import { addHours } from 'date-fns/addHours';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import { addLocalDays, countDaysBetween, type LocalDate } from '../../platform/local-date.rules';
import type { ObserverLocation } from '../observer-location/observer-location.types';
import { toObserverDate, toObserverInstant } from '../observer-location/observer-time.rules';
import { getMoonPose } from './moon-pose.rules';
import { getMoonPhase, getPhaseName } from './moon.rules';
import type { MoonDay, PhaseName } from './moon.types';
import { getCurrentViewing, getNightViewing } from './viewing.rules';

type CalendarDay = { date: LocalDate; name: PhaseName; cycleAngle: number };

/** The Moon on `date`, at the time of day of `now`. */
export function getMoonDay(date: LocalDate, now: Date, location: ObserverLocation): MoonDay {
  const dayOffset = countDaysBetween(toObserverDate(now, location), date);
  const instant = addHours(now, dayOffset * 24);
  const phase = getMoonPhase(instant);
  const currentViewing = dayOffset === 0 ? getCurrentViewing(now, phase.illuminatedFraction, location) : null;
  const viewing = currentViewing ?? getNightViewing(date, phase.illuminatedFraction, location);
  const pose = getMoonPose(instant, viewing.instant, location);
  return { ...phase, date, name: getPhaseName(date, location), viewing, pose };
}

/** The days of the month that starts on `monthStart`, with the Moon as it is at noon. */
export function getCalendarDays(monthStart: LocalDate, location: ObserverLocation): CalendarDay[] {
  return Array.from({ length: getDaysInMonth(parseISO(monthStart)) }, (_, index) => {
    const date = addLocalDays(monthStart, index);
    return {
      date,
      name: getPhaseName(date, location),
      cycleAngle: getCycleAngle(toObserverInstant(date, 12, location)),
    };
  });
}
