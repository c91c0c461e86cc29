import type { FeedDefinition } from '../../feeds/feeds.types';
import { parseStationPosition, stationFixesSchema, type StationFixes } from '../spacecraft.schema';

export const STATION_FEED: FeedDefinition<StationFixes> = {
  key: 'station',
  url: 'https://api.wheretheiss.at/v1/satellites/25544',
  minimumIntervalMs: 5000,
  retryDelayMs: 5000,
  rateLimitDelayMs: 30_000,
  payloadSchema: stationFixesSchema,
  parseResponse: (body, { cachedPayload, now }) => {
    const position = parseStationPosition(body);
    return {
      latest: { ...position, timestamp: position.timestamp ?? now.getTime() / 1000 },
      previous: cachedPayload?.latest ?? null,
    };
  },
};
