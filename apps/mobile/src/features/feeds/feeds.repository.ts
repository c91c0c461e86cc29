import { z } from 'zod/v3';
import type { RecordDefinition } from '../../platform/records/record.types';
import type { BackOff, CachedFeed, FeedDefinition } from './feeds.types';

const backOffSchema = z.object({
  isRateLimited: z.boolean(),
  failureCount: z.number().int().min(1),
  failedAt: z.string().datetime(),
});

const cachedFeedSchema = z.object({ key: z.string(), payload: z.unknown(), fetchedAt: z.string().datetime() });

export function getCacheRecord<Payload>({
  key,
  payloadSchema,
}: FeedDefinition<Payload>): RecordDefinition<CachedFeed<Payload> | null> {
  return {
    key: `feeds/${key}/cache`,
    schema: cachedFeedSchema.transform((cache) => ({ ...cache, payload: payloadSchema.parse(cache.payload) })),
    initialValue: null,
    isCache: true,
  };
}

export function getBackOffRecord(feedKey: string): RecordDefinition<BackOff | null> {
  return { key: `feeds/${feedKey}/back-off`, schema: backOffSchema.nullable(), initialValue: null, isCache: true };
}
