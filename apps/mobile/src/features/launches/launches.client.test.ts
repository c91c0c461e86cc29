import { addDays } from 'date-fns/addDays';
import { createFeedContext } from '../../../test/support/feed-context';
import { getCacheRecord } from '../feeds/feeds.repository';
import { getRequestDelayMs, refreshFeed } from '../feeds/feeds.service';
import { LAUNCHES_FEED } from './launches.client';
import { FIRST_PAGE_URL, MAX_PAGE_COUNT } from './launches.constants';
import { BUNDLED_SCHEDULE } from './launches.repository';
import { selectNewerSchedule } from './schedule.rules';

const BUNDLED_IDS = BUNDLED_SCHEDULE.launches.map(({ id }) => id);

beforeEach(() => jest.useFakeTimers());

/** Each page is `{ ids, status, delayMs }`. */
function createPagedContext(pages, daysAfterBundle = 6) {
  const sendRequest = jest.fn(async (url, signal) => {
    const pageIndex = Number(new URL(url).searchParams.get('page'));
    const { ids = [], status = 200, delayMs } = pages[pageIndex];
    if (delayMs) await new Promise((resolve) => setTimeout(resolve, delayMs));
    signal.throwIfAborted();
    const next = pageIndex + 1 < pages.length ? `${FIRST_PAGE_URL}&page=${pageIndex + 1}` : null;
    const results = ids.map((id) => ({ id, name: 'Electron | Demo', net: '2030-01-01T00:00:00Z' }));
    return { status, body: JSON.stringify({ next, results }) };
  });
  return { ...createFeedContext({}, addDays(BUNDLED_SCHEDULE.updatedAt, daysAfterBundle)), feed: { sendRequest } };
}

function getShownIds({ records }) {
  const cache = records.read(getCacheRecord(LAUNCHES_FEED));
  return selectNewerSchedule(cache?.payload ?? null, BUNDLED_SCHEDULE).launches.map(({ id }) => id);
}

test('all pages together replace the list', async () => {
  const context = createPagedContext([{ ids: ['a'] }, { ids: ['b'] }, { ids: ['c'] }]);

  await refreshFeed(context, LAUNCHES_FEED);

  expect(getShownIds(context)).toEqual(['a', 'b', 'c']);
});

test('a launch on two pages is listed once', async () => {
  const context = createPagedContext([{ ids: ['a', 'b'] }, { ids: ['b', 'c'] }]);

  await refreshFeed(context, LAUNCHES_FEED);

  expect(getShownIds(context)).toEqual(['a', 'b', 'c']);
});

test('a 429 on page 3 does not shrink the list', async () => {
  const context = createPagedContext([{ ids: ['a'] }, { ids: ['b'] }, { status: 429 }]);

  await refreshFeed(context, LAUNCHES_FEED);

  expect(getShownIds(context)).toEqual([...BUNDLED_IDS, 'a']);
});

test('the first page shows while a later page takes longer than 8 s', async () => {
  const context = createPagedContext([{ ids: ['a'] }, { ids: ['b'], delayMs: 12_500 }]);
  const outcome = refreshFeed(context, LAUNCHES_FEED);

  await jest.advanceTimersByTimeAsync(0);
  expect(getShownIds(context)).toContain('a');

  await jest.advanceTimersByTimeAsync(12_500);
  expect(await outcome).toBe('updated');
});

test('within a day of a complete load, only the first page is requested', async () => {
  const context = createPagedContext([{ ids: ['a'] }, { ids: ['b'] }]);
  await refreshFeed(context, LAUNCHES_FEED);
  context.feed.sendRequest.mockClear();
  jest.advanceTimersByTime(getRequestDelayMs(context, LAUNCHES_FEED));

  await refreshFeed(context, LAUNCHES_FEED);

  expect(context.feed.sendRequest).toHaveBeenCalledTimes(1);
});

test("paging stops at the provider's hourly limit", async () => {
  const context = createPagedContext(Array.from({ length: 40 }, () => ({ ids: ['a'] })));

  await refreshFeed(context, LAUNCHES_FEED);

  expect(context.feed.sendRequest).toHaveBeenCalledTimes(MAX_PAGE_COUNT);
});

test('an empty response keeps the list', async () => {
  const context = createPagedContext([{ ids: [] }]);

  await refreshFeed(context, LAUNCHES_FEED);

  expect(getShownIds(context)).toEqual(BUNDLED_IDS);
});

test('live data shows on a device whose clock is before the bundled date', async () => {
  const context = createPagedContext([{ ids: ['a'] }], -300);

  await refreshFeed(context, LAUNCHES_FEED);

  expect(getShownIds(context)).toEqual(['a']);
});

test('the bundled schedule of a new release replaces an older cache', () => {
  const olderCache = { ...BUNDLED_SCHEDULE, updatedAt: '2026-06-01T00:00:00Z' };

  expect(selectNewerSchedule(olderCache, BUNDLED_SCHEDULE)).toBe(BUNDLED_SCHEDULE);
});
