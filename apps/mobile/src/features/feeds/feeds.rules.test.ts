import { addFailure, formatFetchTime, getRemainingBackOffMs } from './feeds.rules';

const NOW = new Date('2027-01-08T10:00Z');
const TIMING = { minimumIntervalMs: 5000, retryDelayMs: 1000, rateLimitDelayMs: 30_000 };

test.each([
  [1, 1000],
  [2, 2000],
  [4, 8000],
  [50, 8000],
])('failure %i backs off for %i ms', (failureCount, expectedMs) => {
  const backOff = { isRateLimited: false, failureCount, failedAt: NOW.toISOString() };

  expect(getRemainingBackOffMs(TIMING, backOff, NOW)).toBe(expectedMs);
});

test('a rate limit after other failures starts at its own first delay', () => {
  const backOff = addFailure({ isRateLimited: false, failureCount: 5, failedAt: NOW.toISOString() }, true, NOW);

  expect(getRemainingBackOffMs(TIMING, backOff, NOW)).toBe(30_000);
});

test("today's fetch time has no date", () => {
  expect(formatFetchTime(new Date('2027-01-08T09:41Z'), NOW)).toBe('9:41 AM');
});

test('a fetch time before local midnight has its date', () => {
  setTimeZone('America/Los_Angeles');

  expect(formatFetchTime(new Date('2027-01-08T07:59Z'), NOW)).toBe('7 January 2027, 11:59 PM');
});
