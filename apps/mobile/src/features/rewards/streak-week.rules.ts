import { addLocalDays, countDaysBetween, toLocalDate, type LocalDate } from '../../platform/local-date.rules';
import { STREAK_DAYS_PER_CARD } from '../progress/progress.constants';
import { getCurrentStreakDays, updateStreak, type Streak } from '../progress/streak.rules';

export type StreakDay = { date: LocalDate; isDone: boolean; isToday: boolean; hasCard: boolean };

type StreakWeek = {
  streakDays: number;
  days: StreakDay[];
  doneCount: number;
  isTodayDone: boolean;
  /** 0 when the card is due today. Null once it is earned. */
  daysUntilCard: number | null;
};

/** The 7 streak days that lead to a star card and include today. It is not a calendar week. */
export function getStreakWeek(streak: Streak, now: Date): StreakWeek {
  const today = toLocalDate(now);
  const streakDays = getCurrentStreakDays(streak, today);
  const streakAfterActivity = updateStreak(streak, now);
  const isTodayDone = streakAfterActivity.streakDays === streakDays;
  const dayIndex = (streakAfterActivity.streakDays - 1) % STREAK_DAYS_PER_CARD;
  const doneCount = dayIndex + Number(isTodayDone);
  const firstDate = addLocalDays(streakAfterActivity.lastActiveDate ?? today, -dayIndex);
  const cardDate = addLocalDays(firstDate, STREAK_DAYS_PER_CARD - 1);
  return {
    streakDays,
    doneCount,
    isTodayDone,
    daysUntilCard: doneCount === STREAK_DAYS_PER_CARD ? null : countDaysBetween(today, cardDate),
    days: Array.from({ length: STREAK_DAYS_PER_CARD }, (_, index) => {
      const date = addLocalDays(firstDate, index);
      return { date, isDone: index < doneCount, isToday: date === today, hasCard: date === cardDate };
    }),
  };
}
