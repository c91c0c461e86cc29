import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { FeedDefinition } from '../feeds/feeds.types';
import { cachedApproachesSchema, parseCloseApproaches } from './asteroids.schema';
import type { CloseApproach } from './asteroids.types';

export const ASTEROIDS_FEED: FeedDefinition<CloseApproach[]> = {
  key: 'asteroids',
  // The next 7 days (`%2B7` is "+7"), within 0.05 au, without comets.
  url: 'https://ssd-api.jpl.nasa.gov/cad.api?date-min=now&date-max=%2B7&dist-max=0.05&kind=a&sort=date&diameter=true&fullname=true',
  minimumIntervalMs: 6 * millisecondsInHour,
  retryDelayMs: millisecondsInMinute,
  rateLimitDelayMs: 15 * millisecondsInMinute,
  payloadSchema: cachedApproachesSchema,
  parseResponse: parseCloseApproaches,
};
