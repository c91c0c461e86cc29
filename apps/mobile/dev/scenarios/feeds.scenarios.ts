import { subDays } from 'date-fns/subDays';
import { ASTEROIDS_FEED } from '../../src/features/asteroids/asteroids.client';
import { getCacheRecord } from '../../src/features/feeds/feeds.repository';
import type { FeedDefinition } from '../../src/features/feeds/feeds.types';
import { LAUNCHES_FEED } from '../../src/features/launches/launches.client';
import { KP_FEED } from '../../src/features/space-weather/space-weather.client';
import { STATION_FEED } from '../../src/features/spacecraft/station/station.client';
import type { RecordStore } from '../../src/platform/records/record.store';
import { createResponse } from '../feed.fake';
import { optionsSchema } from '../options';
import { addLearner, type Scenario } from './learner-builder';

/** Caches what the fake provider answers at `fetchedAt`. */
function seedFeedCache<Payload>(records: RecordStore, definition: FeedDefinition<Payload>, fetchedAt: Date): void {
  const { body } = createResponse({ url: definition.url, now: fetchedAt, options: optionsSchema.parse({}) });
  const payload = definition.parseResponse(JSON.parse(body), { cachedPayload: null, now: fetchedAt });
  records.write(getCacheRecord(definition), { key: definition.key, payload, fetchedAt: fetchedAt.toISOString() });
}

export const FEEDS_SCENARIOS: Record<string, Scenario> = {
  /** Every feed was last fetched two days ago. */
  'cached-feeds': (records, now) => {
    seedFeedCache(records, KP_FEED, subDays(now, 2));
    seedFeedCache(records, STATION_FEED, subDays(now, 2));
    addLearner(records, now, { id: 'mia', name: 'Mia' });
    seedFeedCache(records, LAUNCHES_FEED, subDays(now, 2));
    seedFeedCache(records, ASTEROIDS_FEED, subDays(now, 2));
  },
};
