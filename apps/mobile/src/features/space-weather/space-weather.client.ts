import { millisecondsInMinute } from 'date-fns/constants';
import type { FeedDefinition } from '../feeds/feeds.types';
import { kpForecastSchema, parseKpForecast, type KpForecast } from './space-weather.schema';

export const KP_FEED: FeedDefinition<KpForecast> = {
  key: 'kp',
  url: 'https://services.swpc.noaa.gov/products/noaa-planetary-k-index-forecast.json',
  minimumIntervalMs: 15 * millisecondsInMinute,
  retryDelayMs: 30_000,
  rateLimitDelayMs: 15 * millisecondsInMinute,
  payloadSchema: kpForecastSchema,
  parseResponse: parseKpForecast,
};
