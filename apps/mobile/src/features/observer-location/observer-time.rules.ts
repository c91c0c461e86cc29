import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { DEGREES_PER_HOUR } from '../../platform/astronomy.constants';
import { formatLocalDate, type LocalDate } from '../../platform/local-date.rules';
import type { ObserverLocation } from './observer-location.types';

// Constructing a formatter is slow on Hermes.
const formattersByZone = new Map<string, Intl.DateTimeFormat | null>();

/** `null` when the device's time zone database is older than `timeZone`. */
function createFormatter(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    });
  } catch {
    return null;
  }
}

function getUtcOffsetMs(timeMs: number, { timeZone, longitude }: ObserverLocation): number {
  if (!formattersByZone.has(timeZone)) formattersByZone.set(timeZone, createFormatter(timeZone));
  const fields = formattersByZone.get(timeZone)?.format(timeMs).match(/\d+/g);
  if (!fields) return Math.round(longitude / DEGREES_PER_HOUR) * millisecondsInHour;

  const [month = 1, day = 1, year = 1970, hour = 0, minute = 0] = fields.map(Number);
  const minuteStartMs = Math.floor(timeMs / millisecondsInMinute) * millisecondsInMinute;
  // Some engines print the hour after midnight as 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute) - minuteStartMs;
}

/** A date whose UTC fields are what a clock at `location` shows at `instant`. */
function toWallClock(instant: Date, location: ObserverLocation): Date {
  return new Date(instant.getTime() + getUtcOffsetMs(instant.getTime(), location));
}

/** The calendar date at `location`. */
export function toObserverDate(instant: Date, location: ObserverLocation): LocalDate {
  return toWallClock(instant, location).toISOString().slice(0, 10);
}

/** The instant at which a clock at `location` shows `hour` (0 to 24) on `date`. */
export function toObserverInstant(date: LocalDate, hour: number, location: ObserverLocation): Date {
  const wallClockMs = Date.parse(`${date}T00:00:00Z`) + hour * millisecondsInHour;
  const estimateMs = wallClockMs - getUtcOffsetMs(wallClockMs, location);
  return new Date(wallClockMs - getUtcOffsetMs(estimateMs, location));
}

/** "9:41 PM", in the time zone of `location`. */
export function formatObserverTime(instant: Date, location: ObserverLocation): string {
  const wallClock = toWallClock(instant, location);
  const hour = wallClock.getUTCHours();
  const minutes = String(wallClock.getUTCMinutes()).padStart(2, '0');
  return `${hour % 12 || 12}:${minutes} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** The calendar date at `location`. `pattern` is a date-fns pattern without time fields. */
export function formatObserverDate(instant: Date, location: ObserverLocation, pattern: string = 'd MMM'): string {
  return formatLocalDate(toObserverDate(instant, location), pattern);
}

/** "15 Jan, 8:34 PM". */
export function formatObserverDateTime(instant: Date, location: ObserverLocation, datePattern?: string): string {
  return `${formatObserverDate(instant, location, datePattern)}, ${formatObserverTime(instant, location)}`;
}
