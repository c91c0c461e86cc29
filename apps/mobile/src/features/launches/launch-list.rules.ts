import { countDaysBetween, formatLocalDate, toLocalDate } from '../../platform/local-date.rules';
import { matchesQuery } from '../../platform/text-search.rules';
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

export function searchLaunches(launches: readonly Launch[], query: string): readonly Launch[] {
  if (query === '') return launches;
  return launches.filter(({ mission, vehicleName, site, destination }) => {
    const destinationName = destination ? DESTINATION_MESSAGES[destination].name : '';
    return matchesQuery(`${mission} ${vehicleName} ${site} ${destinationName}`, query);
  });
}

function getUpcomingTitle(launch: Launch, now: Date): string {
  if (launch.precision === 'decade') return messages.sections.undated;
  if (launch.precision === 'year') return messages.sections.year(formatLaunchDate(launch));
  if (launch.precision !== 'time' && launch.precision !== 'day') return formatLaunchDate(launch);

  const date = getCalendarDate(launch);
  const dayCount = countDaysBetween(toLocalDate(now), date);
  if (dayCount <= 0) return messages.sections.today;
  return dayCount === 1 ? messages.sections.tomorrow : formatLocalDate(date, 'MMMM yyyy');
}

/** Sections of upcoming launches by date, then the flown launches, then those whose date has passed. */
export function groupLaunches(sortedLaunches: readonly Launch[], now: Date): LaunchSection[] {
  // Most launches share a placeholder date, and formatting a date is slow.
  const titlesByDate = new Map<string, string>();
  const launchesByTitle = new Map<string, Launch[]>();
  for (const launch of sortedLaunches.filter((candidate) => isUpcoming(candidate, now))) {
    const dateKey = `${launch.precision} ${launch.net}`;
    const title = titlesByDate.get(dateKey) ?? getUpcomingTitle(launch, now);
    titlesByDate.set(dateKey, title);
    if (!launchesByTitle.has(title)) launchesByTitle.set(title, []);
    launchesByTitle.get(title)?.push(launch);
  }
  launchesByTitle.set(messages.sections.flown, sortedLaunches.filter(hasFlown));
  launchesByTitle.set(
    messages.sections.overdue,
    sortedLaunches.filter((launch) => getCurrentStatus(launch, now) === 'overdue'),
  );
  return [...launchesByTitle]
    .map(([title, data]) => ({ key: title, title, data }))
    .filter(({ data }) => data.length > 0);
}
