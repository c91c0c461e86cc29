import { useDeferredValue, useMemo } from 'react';
import { useNow } from '../../platform/useNow';
import { useFeed, type FeedState } from '../feeds/useFeed';
import { groupLaunches, isUpcoming, searchLaunches, sortLaunches } from './launch-list.rules';
import { LAUNCHES_FEED } from './launches.client';
import { BUNDLED_SCHEDULE } from './launches.repository';
import type { Launch, LaunchSection, Rocket, Schedule } from './launches.types';
import { filterByRocket } from './rockets.rules';
import { selectNewerSchedule } from './schedule.rules';

type LaunchesViewModel = {
  /** While the bundled schedule is shown, `fetchedAt` is its date. */
  feed: FeedState<Schedule>;
  allLaunches: Launch[];
  nextLaunch: Launch | undefined;
  /** The launches that match `query` and `rocket`. */
  sections: LaunchSection[];
  matchCount: number;
};

export function useLaunches(query: string, rocket: Rocket | null): LaunchesViewModel {
  const feed = useFeed(LAUNCHES_FEED);
  const now = useNow();
  const deferredQuery = useDeferredValue(query);
  const schedule = selectNewerSchedule(feed.payload, BUNDLED_SCHEDULE);
  const allLaunches = useMemo(() => sortLaunches(schedule.launches), [schedule]);
  const matches = useMemo(
    () => searchLaunches(rocket ? filterByRocket(allLaunches, rocket) : allLaunches, deferredQuery),
    [allLaunches, deferredQuery, rocket],
  );
  const sections = useMemo(() => groupLaunches(matches, now), [matches, now]);

  return {
    feed: schedule === BUNDLED_SCHEDULE ? { ...feed, fetchedAt: schedule.updatedAt } : feed,
    allLaunches,
    nextLaunch: allLaunches.find((launch) => isUpcoming(launch, now)),
    sections,
    matchCount: matches.length,
  };
}
