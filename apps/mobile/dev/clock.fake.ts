import { createClock } from '../src/platform/clock.adapter';
import type { Clock } from '../src/platform/clock.types';

export type FakeClock = Clock & {
  /** Sets the wall clock, as a user does in the system settings. It keeps running from there. */
  setNow: (now: Date) => void;
};

export function createFakeClock(startTime: Date = new Date()): FakeClock {
  let offsetMs = startTime.getTime() - Date.now();
  return {
    ...createClock(),
    getNow: () => new Date(Date.now() + offsetMs),
    setNow: (now) => {
      offsetMs = now.getTime() - Date.now();
    },
  };
}
