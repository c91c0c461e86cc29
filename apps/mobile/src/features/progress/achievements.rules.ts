import { ACHIEVEMENTS, type Achievement, type ProgressMetric } from '@orbitling/content';
import { getCompletedChallengeDates } from './challenge-dates.rules';
import { EXAM_QUESTION_COUNT } from './progress.constants';
import type { Progress } from './progress.types';
import { formatAchievementRewardId } from './reward-id.rules';

const METRICS: Record<ProgressMetric, (progress: Progress) => number> = {
  'lessons-read': ({ readLessons }) => Object.keys(readLessons).length,
  'exams-passed': ({ passedExams }) => Object.keys(passedExams).length,
  'perfect-exams': ({ passedExams }) =>
    Object.values(passedExams).filter(({ bestScore }) => bestScore === EXAM_QUESTION_COUNT).length,
  'quizzes-finished': ({ counters }) => counters.quizzesFinished,
  'perfect-quizzes': ({ counters }) => counters.perfectQuizzes,
  'correct-answers': ({ categoryScores }) =>
    Object.values(categoryScores).reduce((sum, { correctCount }) => sum + correctCount, 0),
  'categories-played': ({ categoryScores }) => Object.keys(categoryScores).length,
  'daily-challenges': (progress) => getCompletedChallengeDates(progress).length,
  'best-streak': ({ bestStreakDays }) => bestStreakDays,
  xp: ({ xp }) => xp,
  'star-cards': ({ ownedCards }) => Object.keys(ownedCards).length,
  'mistakes-fixed': ({ counters }) => counters.mistakesFixed,
  'games-hosted': ({ counters }) => counters.gamesHosted,
  'games-joined': ({ counters }) => counters.gamesJoined,
  'games-won': ({ counters }) => counters.gamesWon,
};

function isMetric(condition: Achievement['condition']): condition is ProgressMetric {
  return condition in METRICS;
}

/** The learner's current value of an achievement's condition. It can exceed the target. */
export function getConditionValue(progress: Progress, condition: Achievement['condition']): number {
  return isMetric(condition) ? METRICS[condition](progress) : (progress.discoveries[condition]?.length ?? 0);
}

export function awardAchievements(progress: Progress, now: Date): Progress {
  const earnedIds = ACHIEVEMENTS.filter(
    ({ id, condition, target }) => !progress.achievements[id] && getConditionValue(progress, condition) >= target,
  ).map(({ id }) => id);
  if (earnedIds.length === 0) return progress;

  return {
    ...progress,
    achievements: { ...progress.achievements, ...Object.fromEntries(earnedIds.map((id) => [id, now.toISOString()])) },
    pendingRewardIds: [...progress.pendingRewardIds, ...earnedIds.map(formatAchievementRewardId)],
  };
}
