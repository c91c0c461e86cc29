import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date in the device's time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;

export function toLocalDate(instant: Date): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

/** Negative when `end` is before `start`. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return differenceInCalendarDays(parseISO(end), parseISO(start));
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseISO(date), dayCount));
}

/** `pattern` is a date-fns pattern. The default reads "9 January 2027". */
export function formatLocalDate(date: LocalDate, pattern = 'd MMMM yyyy'): string {
  return format(parseISO(date), pattern);
}
