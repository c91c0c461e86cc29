import { CATEGORIES, COURSES, type Category } from '@orbitling/content';
import { toLocalDate, type LocalDate } from '../../platform/local-date.rules';
import type { Attempt, Certificate, Progress } from '../progress/progress.types';

const RECENT_ACTIVITY_COUNT = 8;

export const LESSON_IDS = COURSES.flatMap(({ lessonIds }) => lessonIds);

export type CategoryAccuracy = { category: Category; answerCount: number; fraction: number };
export type RecentActivity = { date: LocalDate } & ({ lessonId: string } | { attempt: Attempt });

/** The categories that have answers, weakest first. */
export function getCategoryAccuracies({ categoryScores }: Progress): CategoryAccuracy[] {
  return CATEGORIES.flatMap((category) => {
    const score = categoryScores[category];
    return score?.answerCount
      ? { category, answerCount: score.answerCount, fraction: score.correctCount / score.answerCount }
      : [];
  }).sort((first, second) => first.fraction - second.fraction);
}

/** Null before the first answer. */
export function getOverallAccuracy({ categoryScores }: Progress): number | null {
  const scores = Object.values(categoryScores);
  const answerCount = scores.reduce((sum, score) => sum + score.answerCount, 0);
  return answerCount === 0 ? null : scores.reduce((sum, score) => sum + score.correctCount, 0) / answerCount;
}

/** Newest first, as `attempts` is. A lesson has only a date, so it follows the attempts of that day. */
export function getRecentActivity({ readLessons }: Progress, attempts: readonly Attempt[]): RecentActivity[] {
  const attemptEntries = attempts
    .slice(0, RECENT_ACTIVITY_COUNT)
    .map((attempt) => ({ date: toLocalDate(new Date(attempt.at)), attempt }));
  const lessonEntries = Object.entries(readLessons)
    .filter(([lessonId]) => LESSON_IDS.includes(lessonId))
    .map(([lessonId, date]) => ({ date, lessonId }))
    .reverse();
  return [...attemptEntries, ...lessonEntries]
    .sort((first, second) => Date.parse(second.date) - Date.parse(first.date))
    .slice(0, RECENT_ACTIVITY_COUNT);
}

/** In course order. */
export function getCertificates({ certificates }: Progress): Certificate[] {
  return COURSES.flatMap(({ id }) => certificates[id] ?? []);
}
