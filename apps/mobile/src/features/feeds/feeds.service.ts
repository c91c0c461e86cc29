import type { Clock } from '../../platform/clock.types';
import type { Feed } from '../../platform/feed.types';
import type { RecordStore } from '../../platform/records/record.store';
import { ConnectionError, fetchJson, RateLimitError } from './feeds.client';
import { LATER_PAGE_TIMEOUT_MS, REQUEST_TIMEOUT_MS } from './feeds.constants';
import { getBackOffRecord, getCacheRecord } from './feeds.repository';
import { addFailure, getRemainingBackOffMs, getRemainingMs } from './feeds.rules';
import type { FeedDefinition, FetchJson, RefreshOutcome } from './feeds.types';

type FeedContext = { feed: Feed; clock: Clock; records: RecordStore };

/** The time until the minimum interval and the back-off have both ended. */
export function getRequestDelayMs<Payload>(
  { clock, records }: FeedContext,
  definition: FeedDefinition<Payload>,
): number {
  const now = clock.getNow();
  const cache = records.read(getCacheRecord(definition));
  return Math.max(
    cache ? getRemainingMs(cache.fetchedAt, definition.minimumIntervalMs, now) : 0,
    getRemainingBackOffMs(definition, records.read(getBackOffRecord(definition.key)), now),
  );
}

/** Lets the user retry at once, for example after signing in to a Wi-Fi network. A rate limit stays in force. */
export function clearRetryDelay(records: RecordStore, feedKey: string): void {
  const record = getBackOffRecord(feedKey);
  if (records.read(record)?.isRateLimited === false) records.write(record, null);
}

async function updateCache<Payload>(
  { feed, clock, records }: FeedContext,
  definition: FeedDefinition<Payload>,
  signal?: AbortSignal,
): Promise<void> {
  const record = getCacheRecord(definition);
  const now = clock.getNow();
  const savePayload = (payload: Payload): void =>
    records.write(record, { key: definition.key, payload, fetchedAt: now.toISOString() });

  const body = await fetchJson(feed, definition.url, { timeoutMs: REQUEST_TIMEOUT_MS, signal });
  const payload = definition.parseResponse(body, { cachedPayload: records.read(record)?.payload ?? null, now });
  savePayload(payload);

  if (!definition.fetchLaterPages) return;
  const fetchPage: FetchJson = (url) => fetchJson(feed, url, { timeoutMs: LATER_PAGE_TIMEOUT_MS, signal });
  savePayload(await definition.fetchLaterPages(payload, { firstBody: body, fetchJson: fetchPage, now }));
}

/** Requests the feed if a request is due. It never rejects, and a failed request leaves the cache as it is. */
export async function refreshFeed<Payload>(
  context: FeedContext,
  definition: FeedDefinition<Payload>,
  signal?: AbortSignal,
): Promise<RefreshOutcome> {
  const { clock, records } = context;
  const backOffRecord = getBackOffRecord(definition.key);
  const backOff = records.read(backOffRecord);
  if (getRequestDelayMs(context, definition) > 0) return backOff ? 'failed' : 'current';

  try {
    await updateCache(context, definition, signal);
    if (backOff) records.write(backOffRecord, null);
    return 'updated';
  } catch (error) {
    if (!(error instanceof ConnectionError)) {
      records.write(backOffRecord, addFailure(backOff, error instanceof RateLimitError, clock.getNow()));
    }
    return 'failed';
  }
}
