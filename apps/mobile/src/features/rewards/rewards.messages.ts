import { RANK_TITLES, type Course } from '@orbitling/content';
import { formatLocalDate, toLocalDate } from '../../platform/local-date.rules';
import { formatCount, formatNumber } from '../../platform/number-format.rules';
import { STREAK_DAYS_PER_CARD, XP_BAR_SPAN } from '../progress/progress.constants';

function formatCourseTitles(courses: readonly Course[]): string {
  return courses.map(({ title }) => title).join(' or ');
}

export const rewardMessages = {
  title: 'Rewards',
  sectionPicker: 'Collection',
  sections: { cards: 'Star cards', achievements: 'Achievements', certificates: 'Certificates' },
  collected: (count: number, total: number): string => `${count} of ${total} collected`,
  earnedOn: (earnedAt: string): string => `Earned on ${formatLocalDate(toLocalDate(new Date(earnedAt)))}`,
};

export const rankMessages = {
  title: 'Ranks',
  summary: (rankIndex: number, xp: number): string => `Rank ${rankIndex + 1} · ${formatNumber(xp)} XP`,
  xpBar: `XP toward the next ${XP_BAR_SPAN}`,
  position: (rankIndex: number): string => `Rank ${rankIndex + 1} of ${RANK_TITLES.length}`,
  nextStep: (courses: readonly Course[]): string =>
    courses.length > 0 ? `Pass ${formatCourseTitles(courses)} to rank up` : 'You reached the top rank',
  requirement: (courses: readonly Course[]): string => `Pass ${formatCourseTitles(courses)}`,
  status: (rankIndex: number, status: string): string => `Rank ${rankIndex + 1} · ${status}`,
  statuses: { reached: 'Reached', current: 'Your rank', next: 'Up next', later: 'Still ahead' },
  openCourse: (courseTitle: string): string => `Go to ${courseTitle}`,
};

export const streakMessages = {
  title: (streakDays: number): string => `${streakDays}-day streak`,
  start: 'Start a streak',
  best: (streakDays: number): string => `Best: ${formatCount(streakDays, 'day')}`,
  nextCard: (daysUntilCard: number | null, isTodayDone: boolean): string => {
    if (daysUntilCard === null) return "You earned this week's star card";
    if (daysUntilCard === 0) return 'Learn today to get a new card';
    const countdown = daysUntilCard === 1 ? 'New card tomorrow' : `New card in ${daysUntilCard} days`;
    return `${isTodayDone ? 'Done for today' : 'Learn today'} · ${countdown}`;
  },
  week: (doneCount: number): string => `${doneCount} of ${STREAK_DAYS_PER_CARD} days toward a star card`,
};

export const cardMessages = {
  rarities: { common: 'Common card', rare: 'Rare card', legendary: 'Legendary card' },
  number: (cardNumber: number): string => `No. ${cardNumber}`,
  missing: (cardNumber: number): string => `Mystery card ${cardNumber}`,
  missingMark: '?',
  hint: `Pass an exam or learn ${STREAK_DAYS_PER_CARD} days in a row to get a card.`,
  sealed: 'Face-down star card',
  sideHints: {
    sealed: 'Which one could it be?',
    picture: 'Tap the card to read its back',
    fact: 'Tap the card to see its picture',
  },
  shimmerHint: 'Slide to make it shine. Tap to read its back.',
  copies: (count: number): string => `You have ${count} of this card`,
};

export const achievementMessages = {
  earned: 'Earned',
  progress: (value: number, target: number): string => `${formatNumber(value)} of ${formatNumber(target)}`,
  progressBar: 'Progress',
  toast: (titles: readonly string[]): string => `New achievement: ${titles.join(', ')}`,
};

export const revealMessages = {
  actions: { card: 'Open your star card', rank: 'See your new rank', achievement: 'See your new badge' },
  waiting: (count: number): string => (count === 1 ? 'A reward is waiting' : `${count} rewards are waiting`),
  position: (rewardNumber: number, count: number): string => `${rewardNumber} of ${count}`,
  sealedTitle: 'You earned a star card',
  flip: 'Flip it over',
  cardTitles: { common: 'A new star card!', rare: 'A rare card!', legendary: 'A legendary card!' },
  duplicateTitle: 'One more for your stack',
  newRank: 'New rank',
  newAchievement: 'New achievement',
  next: 'Next reward',
  emptyTitle: 'No rewards are waiting',
};
