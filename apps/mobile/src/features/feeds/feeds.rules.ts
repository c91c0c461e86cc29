import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { MAX_BACK_OFF_FACTOR } from './feeds.constants';
import type { BackOff, FeedTiming } from './feeds.types';

/** A period that starts in the future counts as over: the device's clock was set back. */
export function getRemainingMs(startedAt: string, durationMs: number, now: Date): number {
  const elapsedMs = now.getTime() - Date.parse(startedAt);
  return elapsedMs < 0 ? 0 : Math.max(0, durationMs - elapsedMs);
}

export function getRemainingBackOffMs(timing: FeedTiming, backOff: BackOff | null, now: Date): number {
  if (!backOff) return 0;
  const firstDelayMs = backOff.isRateLimited ? timing.rateLimitDelayMs : timing.retryDelayMs;
  const factor = Math.min(2 ** (backOff.failureCount - 1), MAX_BACK_OFF_FACTOR);
  return getRemainingMs(backOff.failedAt, firstDelayMs * factor, now);
}

export function addFailure(backOff: BackOff | null, isRateLimited: boolean, now: Date): BackOff {
  const previousCount = backOff?.isRateLimited === isRateLimited ? backOff.failureCount : 0;
  return { isRateLimited, failureCount: previousCount + 1, failedAt: now.toISOString() };
}

/** "9:41 AM" today, and "7 January 2027, 9:41 AM" on any other day. */
export function formatFetchTime(fetchedAt: Date, now: Date): string {
  return format(fetchedAt, isSameDay(fetchedAt, now) ? 'h:mm a' : 'd MMMM yyyy, h:mm a');
}
