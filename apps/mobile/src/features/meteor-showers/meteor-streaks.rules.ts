import { FULL_TURN } from '../../platform/angle.rules';

export const MAX_STREAK_COUNT = 12;

const CYCLE_SECONDS = 2.6;
/** A meteor of this speed crosses the scene in one second. */
const REFERENCE_SPEED_KM_PER_SECOND = 48;
/** Multiples of these, modulo 1, spread evenly and never repeat. */
const GOLDEN_FRACTION = 0.618034;
const PLASTIC_FRACTION = 0.754878;

/** `angle` is in radians around the radiant. `headDistance` and `length` are fractions of the scene's reach. */
export type Streak = { angle: number; headDistance: number; length: number; opacity: number };

/** Grows slower than `meteorCount`, so that a weak shower still moves and a strong one is not a blur. */
export function getStreakCount(meteorCount: number): number {
  return Math.min(MAX_STREAK_COUNT, Math.ceil(2.5 * meteorCount ** 0.4));
}

/** `progress` runs from 0 to 1 over the flight. Perspective makes a streak longer the farther it is from the radiant. */
export function getStreak(serialNumber: number, progress: number): Streak {
  'worklet';
  const startDistance = 0.18 + 0.3 * ((serialNumber * PLASTIC_FRACTION) % 1);
  const headDistance = startDistance * (1 + 1.8 * progress);
  return {
    angle: FULL_TURN * ((serialNumber * GOLDEN_FRACTION) % 1),
    headDistance,
    length: Math.min(headDistance - startDistance, headDistance / 2),
    opacity: progress < 1 ? Math.sin(Math.PI * progress) : 0,
  };
}

/** Each of the scene's streaks flies once a cycle, at its own moment and in a new direction. */
export function getAnimatedStreak(streakIndex: number, seconds: number, speedKmPerSecond: number): Streak {
  'worklet';
  const cycles = seconds / CYCLE_SECONDS + ((streakIndex * PLASTIC_FRACTION) % 1);
  const flightSeconds = REFERENCE_SPEED_KM_PER_SECOND / speedKmPerSecond;
  const progress = Math.min(1, ((cycles % 1) * CYCLE_SECONDS) / flightSeconds);
  return getStreak(Math.floor(cycles) * MAX_STREAK_COUNT + streakIndex, progress);
}
