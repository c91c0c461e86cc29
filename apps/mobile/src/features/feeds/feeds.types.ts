import type { z } from 'zod/v3';

/** `fetchedAt` is an ISO instant. */
export type CachedFeed<Payload> = { key: string; payload: Payload; fetchedAt: string };

export type FetchJson = (url: string) => Promise<unknown>;

export type FeedTiming = {
  /** The time between two requests while they succeed. Pull to refresh does not shorten it. */
  minimumIntervalMs: number;
  /** The first back-off after a timeout, an error status or an unusable body. */
  retryDelayMs: number;
  /** The first back-off after status 429. */
  rateLimitDelayMs: number;
};

/** One provider's data. Declare it as a module constant. */
export type FeedDefinition<Payload> = FeedTiming & {
  key: string;
  url: string;
  /** Validates the payload that is read back from the cache, so a payload holds only JSON values. */
  payloadSchema: z.ZodType<Payload, z.ZodTypeDef, unknown>;
  /** Converts the provider's JSON, and throws when it is unusable. */
  parseResponse: (body: unknown, context: { cachedPayload: Payload | null; now: Date }) => Payload;
  /** For a provider with pages. It runs after the first page is cached and shown. */
  fetchLaterPages?: (
    payload: Payload,
    context: { firstBody: unknown; fetchJson: FetchJson; now: Date },
  ) => Promise<Payload>;
};

/** The latest run of consecutive failures of one kind. `failedAt` is an ISO instant. */
export type BackOff = { isRateLimited: boolean; failureCount: number; failedAt: string };

/** `current`: the cache is younger than the minimum interval. `failed` includes a request that a back-off prevented. */
export type RefreshOutcome = 'updated' | 'current' | 'failed';
