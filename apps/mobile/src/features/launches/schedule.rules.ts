import type { Launch, LaunchPage, Schedule } from './launches.types';

/** The cache wins a tie, because it was merged into the bundled schedule. */
export function selectNewerSchedule(cached: Schedule | null, bundled: Schedule): Schedule {
  return cached && Date.parse(cached.updatedAt) >= Date.parse(bundled.updatedAt) ? cached : bundled;
}

/** One launch per id. An entry of `newer` replaces that of `older`. */
export function mergeLaunches(older: readonly Launch[], newer: readonly Launch[]): Launch[] {
  return [...new Map([...older, ...newer].map((launch) => [launch.id, launch])).values()];
}

/** Removes nothing: a launch that `page` lacks may have moved to a later page. */
export function mergeFirstPage(schedule: Schedule, page: LaunchPage, now: Date): Schedule {
  if (page.launches.length === 0) throw new Error('page.launches is empty');
  // A device clock that is behind must not make the result older than `schedule`.
  const updatedAt = new Date(Math.max(now.getTime(), Date.parse(schedule.updatedAt))).toISOString();
  return { ...schedule, updatedAt, launches: mergeLaunches(schedule.launches, page.launches) };
}
