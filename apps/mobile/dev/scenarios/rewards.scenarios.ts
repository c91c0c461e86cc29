import { ACHIEVEMENTS, COURSES, STAR_CARDS } from '@orbitling/content';
import { subDays } from 'date-fns/subDays';
import { addCompletedChallenge } from '../../src/features/progress/challenge-dates.rules';
import { toLocalDate } from '../../src/platform/local-date.rules';
import { addLearner, type Scenario } from './learner-builder';

const MIA = { id: 'mia', name: 'Mia' };

export const REWARDS_SCENARIOS: Record<string, Scenario> = {
  /** Mia passed her first exam, and has not seen its legendary card, its rank or its achievement. */
  'rewards-waiting': (records, now) => {
    const mia = addLearner(records, now, MIA);
    mia.passCourse('home-in-space', 18, 0);
    mia.overrideProgress({
      ownedCards: { 'black-hole': { earnedAt: now.toISOString(), count: 1 } },
      pendingRewardIds: ['card/black-hole/1', 'rank/1', 'achievement/first-certificate'],
    });
  },
  /** Mia has every certificate, card and achievement, and has finished today's challenge. */
  complete: (records, now) => {
    const mia = addLearner(records, now, MIA);
    const getEarnedAt = (index: number): string => subDays(now, 5 * index).toISOString();
    COURSES.forEach(({ id }, index) => mia.passCourse(id, 20, 30 * (COURSES.length - index)));
    mia.overrideProgress({
      xp: 31_240,
      streakDays: 371,
      bestStreakDays: 371,
      lastActiveDate: toLocalDate(now),
      challengeStatuses: addCompletedChallenge({}, toLocalDate(now)),
      ownedCards: Object.fromEntries(
        STAR_CARDS.map(({ id }, index) => [id, { earnedAt: getEarnedAt(index), count: index === 0 ? 2 : 1 }]),
      ),
      achievements: Object.fromEntries(ACHIEVEMENTS.map(({ id }, index) => [id, getEarnedAt(index)])),
    });
  },
};
