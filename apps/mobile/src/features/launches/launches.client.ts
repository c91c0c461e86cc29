import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { getRemainingMs } from '../feeds/feeds.rules';
import type { FeedDefinition } from '../feeds/feeds.types';
import { fetchAllLaunches } from './launch-pages.client';
import { FIRST_PAGE_URL } from './launches.constants';
import { BUNDLED_SCHEDULE } from './launches.repository';
import { parseLaunchPage, scheduleSchema } from './launches.schema';
import type { Schedule } from './launches.types';
import { mergeFirstPage, selectNewerSchedule } from './schedule.rules';

const LATER_PAGES_INTERVAL_MS = millisecondsInDay;

export const LAUNCHES_FEED: FeedDefinition<Schedule> = {
  key: 'launches',
  url: FIRST_PAGE_URL,
  minimumIntervalMs: millisecondsInHour,
  retryDelayMs: millisecondsInMinute,
  rateLimitDelayMs: 15 * millisecondsInMinute,
  payloadSchema: scheduleSchema,
  parseResponse: (body, { cachedPayload, now }) =>
    mergeFirstPage(selectNewerSchedule(cachedPayload, BUNDLED_SCHEDULE), parseLaunchPage(body), now),
  fetchLaterPages: async (schedule, { firstBody, fetchJson, now }) => {
    if (getRemainingMs(schedule.completedAt, LATER_PAGES_INTERVAL_MS, now) > 0) return schedule;
    return { ...schedule, completedAt: now.toISOString(), launches: await fetchAllLaunches(firstBody, fetchJson) };
  },
};
