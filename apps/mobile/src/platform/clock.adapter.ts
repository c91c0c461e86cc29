import type { Clock } from './clock.types';

export function createClock(): Clock {
  return {
    getNow: () => new Date(),
    getMonotonicMs: () => performance.now(),
    getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}
