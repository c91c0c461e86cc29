import { getDailyEntries, type DailyContent } from '@orbitling/content';
import { formatLocalDate, type LocalDate } from '../../platform/local-date.rules';

const MONTH_COUNT = 12;
const LEAP_YEAR = 2000;

/** The entry for the month and day of `date`, or else the nearest earlier one, wrapping from January to December. */
export function findDailyEntry(date: LocalDate, getEntries: typeof getDailyEntries = getDailyEntries): DailyContent {
  const monthDay = formatLocalDate(date, 'MM-dd');
  const monthIndex = Number(formatLocalDate(date, 'M')) - 1;
  let entry = getEntries(monthIndex + 1).findLast((candidate) => candidate.date <= monthDay);
  for (let monthsBack = 1; !entry && monthsBack <= MONTH_COUNT; monthsBack += 1) {
    entry = getEntries(((monthIndex - monthsBack + MONTH_COUNT) % MONTH_COUNT) + 1).at(-1);
  }
  if (!entry) throw new Error(`No daily entry for date "${date}": every month is empty`);
  return entry;
}

/** Formats the entry's own month and day. `pattern` is a date-fns pattern without a year. */
export function formatEntryDate({ date }: DailyContent, pattern: string = 'd MMMM'): string {
  return formatLocalDate(`${LEAP_YEAR}-${date}`, pattern);
}

export function countYearsSince({ year }: DailyContent, today: LocalDate): number {
  return Number(formatLocalDate(today, 'yyyy')) - year;
}
