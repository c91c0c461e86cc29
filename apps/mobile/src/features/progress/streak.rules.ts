import { countDaysBetween, toLocalDate, type LocalDate } from '../../platform/local-date.rules';

export type Streak = { streakDays: number; lastActiveDate: LocalDate | null };

/** Flying east across the date line can put the local date this far behind the last active one. */
const MAX_TRAVEL_DAYS = 2;

/** The streak after an activity at `now`. */
export function updateStreak({ streakDays, lastActiveDate }: Streak, now: Date): Streak {
  const today = toLocalDate(now);
  if (lastActiveDate === null) return { streakDays: 1, lastActiveDate: today };

  const elapsedDays = countDaysBetween(lastActiveDate, today);
  if (elapsedDays > 1) return { streakDays: 1, lastActiveDate: today };
  if (elapsedDays === 1) return { streakDays: streakDays + 1, lastActiveDate: today };
  if (elapsedDays >= -MAX_TRAVEL_DAYS) return { streakDays, lastActiveDate };
  // Further behind than travel explains: a wrong clock was corrected.
  return { streakDays, lastActiveDate: today };
}

/** The streak to show on `today`: 0 once a day has been missed. */
export function getCurrentStreakDays({ streakDays, lastActiveDate }: Streak, today: LocalDate): number {
  return lastActiveDate !== null && countDaysBetween(lastActiveDate, today) <= 1 ? streakDays : 0;
}
