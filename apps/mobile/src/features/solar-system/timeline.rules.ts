import { millisecondsInDay } from 'date-fns/constants';
import { clampValue } from '../../platform/interpolation.rules';

const J2000_MS = Date.UTC(2000, 0, 1, 12);
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

export const DAYS_PER_YEAR = 365.25;

/** Every `day` in this feature counts from the epoch J2000, noon UTC on 1 January 2000. */
export function toDay(date: Date): number {
  return (date.getTime() - J2000_MS) / millisecondsInDay;
}

export const FIRST_DAY = toDay(new Date('1950-01-01T12:00Z'));
export const LAST_DAY = toDay(new Date('2075-12-31T12:00Z'));

export const DAYS_PER_SECOND = { day: 1, week: 7, month: DAYS_PER_YEAR / 12, year: DAYS_PER_YEAR };

export type Speed = keyof typeof DAYS_PER_SECOND;

export const NEXT_SPEEDS: Record<Speed, Speed> = { day: 'week', week: 'month', month: 'year', year: 'day' };

export function clampDay(day: number): number {
  'worklet';
  return clampValue(day, FIRST_DAY, LAST_DAY);
}

/** "8 Jan 2027", in the device's time zone. date-fns cannot run on the UI thread. */
export function formatDay(day: number): string {
  'worklet';
  const date = new Date(J2000_MS + Math.round(day * millisecondsInDay));
  return `${date.getDate()} ${MONTH_NAMES[date.getMonth()]} ${date.getFullYear()}`;
}
