import { addLocalDays, formatLocalDate, toLocalDate } from '../../platform/local-date.rules';
import { createQueryMatcher, toSearchableText } from '../../platform/text-search.rules';
import { formatLaunchDate, getCalendarDate, getDeadlineMs } from './launch-date.rules';
import { PRECISIONS } from './launches.constants';
import { DESTINATION_MESSAGES, launchesMessages as messages } from './launches.messages';
import type { Launch, LaunchSection, LaunchStatus } from './launches.types';

/** `overdue`: the planned date has passed, and the schedule does not say what happened. */
export function getCurrentStatus(launch: Launch, now: Date): LaunchStatus | 'overdue' {
  return hasFlown(launch) || getDeadlineMs(launch) > now.getTime() ? launch.status : 'overdue';
}

function hasFlown({ status }: Launch): boolean {
  return status === 'launched' || status === 'failed';
}

export function isUpcoming(launch: Launch, now: Date): boolean {
  return !hasFlown(launch) && getCurrentStatus(launch, now) !== 'overdue';
}

/** By the end of the planned period, then the more exact date first. Launches without a year come last. */
export function sortLaunches(launches: readonly Launch[]): Launch[] {
  return launches
    .map((launch) => ({
      launch,
      timeMs: launch.precision === 'decade' ? Number.MAX_SAFE_INTEGER : getDeadlineMs(launch),
      precisionIndex: PRECISIONS.indexOf(launch.precision),
    }))
    .sort((first, second) => first.timeMs - second.timeMs || first.precisionIndex - second.precisionIndex)
    .map(({ launch }) => launch);
}

// Normalizing a text is slow, and each keystroke searches the same launches.
const searchableTexts = new WeakMap<Launch, string>();

function getSearchableText(launch: Launch): string {
  const cachedText = searchableTexts.get(launch);
  if (cachedText !== undefined) return cachedText;

  const { mission, vehicleName, site, destination } = launch;
  const destinationName = destination ? DESTINATION_MESSAGES[destination].name : '';
  const text = toSearchableText(`${mission} ${vehicleName} ${site} ${destinationName}`);
  searchableTexts.set(launch, text);
  return text;
}

export function searchLaunches(launches: readonly Launch[], query: string): readonly Launch[] {
  if (query === '') return launches;
  const isMatch = createQueryMatcher(query);
  return launches.filter((launch) => isMatch(getSearchableText(launch)));
}

function isDayKnown({ precision }: Launch): boolean {
  return precision === 'time' || precision === 'day';
}

function formatPeriodTitle(launch: Launch): string {
  if (launch.precision === 'decade') return messages.sections.undated;
  if (launch.precision === 'year') return messages.sections.year(formatLaunchDate(launch));
  return isDayKnown(launch) ? formatLocalDate(getCalendarDate(launch), 'MMMM yyyy') : formatLaunchDate(launch);
}

/** Sections of upcoming launches by date, then the flown launches, then those whose date has passed. */
export function groupLaunches(sortedLaunches: readonly Launch[], now: Date): LaunchSection[] {
  const today = toLocalDate(now);
  const tomorrow = addLocalDays(today, 1);
  // Hundreds of launches share a few dozen periods, and formatting a date is slow.
  const titlesByPeriod = new Map<string, string>();

  function getPeriodTitle(launch: Launch, periodKey: string): string {
    const title = titlesByPeriod.get(periodKey) ?? formatPeriodTitle(launch);
    titlesByPeriod.set(periodKey, title);
    return title;
  }

  function getUpcomingTitle(launch: Launch): string {
    if (!isDayKnown(launch)) return getPeriodTitle(launch, `${launch.precision} ${launch.net}`);
    const date = getCalendarDate(launch);
    if (date <= today) return messages.sections.today;
    return date === tomorrow ? messages.sections.tomorrow : getPeriodTitle(launch, date.slice(0, 'YYYY-MM'.length));
  }

  const launchesByTitle = new Map<string, Launch[]>();
  const flownLaunches: Launch[] = [];
  const overdueLaunches: Launch[] = [];
  for (const launch of sortedLaunches) {
    if (isUpcoming(launch, now)) {
      const title = getUpcomingTitle(launch);
      if (!launchesByTitle.has(title)) launchesByTitle.set(title, []);
      launchesByTitle.get(title)?.push(launch);
    } else if (hasFlown(launch)) {
      flownLaunches.push(launch);
    } else {
      overdueLaunches.push(launch);
    }
  }
  launchesByTitle.set(messages.sections.flown, flownLaunches);
  launchesByTitle.set(messages.sections.overdue, overdueLaunches);
  return [...launchesByTitle]
    .map(([title, data]) => ({ key: title, title, data }))
    .filter(({ data }) => data.length > 0);
}
