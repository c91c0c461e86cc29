import { createFeedContext } from '../../../test/support/feed-context';
import { RecordStore } from '../../platform/records/record.store';
import { ASTEROIDS_FEED as FEED } from '../asteroids/asteroids.client';
import { getCacheRecord } from './feeds.repository';
import { clearRetryDelay, getRequestDelayMs, refreshFeed } from './feeds.service';

beforeEach(() => jest.useFakeTimers());

function readSavedCache({ storage }) {
  return new RecordStore(storage).read(getCacheRecord(FEED));
}

test('a response is saved with its key and fetch time', async () => {
  const context = createFeedContext({ feed: 'empty' }, '2027-01-08T10:00Z');

  await refreshFeed(context, FEED);

  expect(readSavedCache(context)).toEqual({ key: 'asteroids', payload: [], fetchedAt: '2027-01-08T10:00:00.000Z' });
});

test('no request is sent within the minimum interval', async () => {
  const context = createFeedContext();
  await refreshFeed(context, FEED);
  jest.advanceTimersByTime(FEED.minimumIntervalMs - 1);

  expect(await refreshFeed(context, FEED)).toBe('current');
  expect(context.feed.requests).toHaveLength(1);
});

test('a clock that was set back does not delay the next request', async () => {
  const context = createFeedContext();
  await refreshFeed(context, FEED);
  context.clock.setNow(new Date('2026-01-01T00:00Z'));

  expect(await refreshFeed(context, FEED)).toBe('updated');
});

test.each([
  { network: 'offline' },
  { feed: 'failing' },
  { feed: 'rate-limited' },
  { feed: 'captive-portal' },
  { feed: 'unexpected-shape' },
])('%j is a failure that keeps the cache', async (options) => {
  const context = createFeedContext();
  await refreshFeed(context, FEED);
  const expectedCache = readSavedCache(context);
  jest.advanceTimersByTime(FEED.minimumIntervalMs);
  context.options.setState(options);

  expect(await refreshFeed(context, FEED)).toBe('failed');
  expect(readSavedCache(context)).toEqual(expectedCache);
});

test('a request is aborted after 8 s', async () => {
  const context = createFeedContext({ feed: 'timing-out' });
  const outcome = refreshFeed(context, FEED);
  const [{ signal }] = context.feed.requests;

  await jest.advanceTimersByTimeAsync(7999);
  expect(signal.aborted).toBe(false);

  await jest.advanceTimersByTimeAsync(1);
  expect(signal.aborted).toBe(true);
  expect(await outcome).toBe('failed');
});

test('a rate limit still prevents requests after a restart', async () => {
  const context = createFeedContext({ feed: 'rate-limited' });
  await refreshFeed(context, FEED);
  jest.advanceTimersByTime(FEED.rateLimitDelayMs - 1);

  await refreshFeed({ ...context, records: new RecordStore(context.storage) }, FEED);

  expect(context.feed.requests).toHaveLength(1);
});

test('a success ends the back-off', async () => {
  const context = createFeedContext({ feed: 'failing' });
  await refreshFeed(context, FEED);
  context.options.setState({ feed: 'working' });
  jest.advanceTimersByTime(FEED.retryDelayMs);

  await refreshFeed(context, FEED);

  expect(await refreshFeed(context, FEED)).toBe('current');
});

test('being offline starts no back-off', async () => {
  const context = createFeedContext({ network: 'offline' });

  await refreshFeed(context, FEED);

  expect(getRequestDelayMs(context, FEED)).toBe(0);
});

test.each([
  ['captive-portal', 0],
  ['rate-limited', FEED.rateLimitDelayMs],
])('after a %s response, a retry by the user waits %i ms', async (feed, expectedMs) => {
  const context = createFeedContext({ feed });
  await refreshFeed(context, FEED);

  clearRetryDelay(context.records, FEED.key);

  expect(getRequestDelayMs(context, FEED)).toBe(expectedMs);
});

test('a cached payload of another format reads as no cache', () => {
  const context = createFeedContext();

  context.records.write(getCacheRecord(FEED), { key: FEED.key, payload: 'text', fetchedAt: '2027-01-08T10:00:00Z' });

  expect(readSavedCache(context)).toBeNull();
});
