import { millisecondsInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { formatLocalDate, toLocalDate, type LocalDate } from '../../platform/local-date.rules';
import { launchesMessages as messages } from './launches.messages';
import type { Launch } from './launches.types';

const PERIOD_MONTH_COUNTS = { month: 1, quarter: 3, 'half-year': 6, year: 12, decade: 120 };

type LaunchDate = Pick<Launch, 'net' | 'precision'>;

/** The UTC calendar period of `monthCount` months that contains `net`. `endMs` is exclusive. */
function getCalendarPeriod(net: string, monthCount: number): { startMs: number; endMs: number } {
  const date = new Date(net);
  const monthsSinceEpoch = (date.getUTCFullYear() - 1970) * 12 + date.getUTCMonth();
  const startMonth = monthsSinceEpoch - (monthsSinceEpoch % monthCount);
  return { startMs: Date.UTC(1970, startMonth), endMs: Date.UTC(1970, startMonth + monthCount) };
}

/** The instant at which the planned date has passed. */
export function getDeadlineMs({ net, precision }: LaunchDate): number {
  if (precision === 'time') return Date.parse(net);
  if (precision === 'day') return Date.parse(toUtcDate(net)) + millisecondsInDay;
  return getCalendarPeriod(net, PERIOD_MONTH_COUNTS[precision]).endMs;
}

function toUtcDate(instant: string | number): LocalDate {
  return new Date(instant).toISOString().slice(0, 10);
}

/** A coarse date is read in UTC. In local time it would move to the day, month or year before in the Americas. */
export function getCalendarDate({ net, precision }: LaunchDate): LocalDate {
  return precision === 'time' ? toLocalDate(new Date(net)) : toUtcDate(net);
}

/** States the date only as exactly as it is known. */
export function formatLaunchDate({ net, precision }: LaunchDate): string {
  switch (precision) {
    case 'time':
      return format(parseISO(net), 'd MMM yyyy, h:mm a');
    case 'day':
      return formatLocalDate(toUtcDate(net));
    case 'month':
      return formatLocalDate(toUtcDate(net), 'MMMM yyyy');
    case 'quarter':
    case 'half-year': {
      const { startMs, endMs } = getCalendarPeriod(net, PERIOD_MONTH_COUNTS[precision]);
      return messages.dateRange(
        formatLocalDate(toUtcDate(startMs), 'MMMM'),
        formatLocalDate(toUtcDate(endMs - 1), 'MMMM yyyy'),
      );
    }
    case 'year':
      return formatLocalDate(toUtcDate(net), 'yyyy');
    case 'decade':
      return messages.decade(new Date(getCalendarPeriod(net, PERIOD_MONTH_COUNTS.decade).startMs).getUTCFullYear());
  }
}

export function hasCountdown({ precision, status }: Launch): boolean {
  return precision === 'time' && (status === 'planned' || status === 'confirmed');
}
