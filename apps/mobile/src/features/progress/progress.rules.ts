import type { Course } from '@orbitling/content';
import { DEFAULT_SKILL_RATING, XP_BAR_SPAN } from './progress.constants';
import type { Progress } from './progress.types';

export const INITIAL_PROGRESS: Progress = {
  xp: 0,
  rankIndex: 0,
  streakDays: 0,
  bestStreakDays: 0,
  lastActiveDate: null,
  skillRating: DEFAULT_SKILL_RATING,
  readLessons: {},
  passedExams: {},
  certificates: {},
  ownedCards: {},
  achievements: {},
  pendingRewardIds: [],
  questionStatuses: {},
  practicedMistakes: null,
  categoryScores: {},
  challengeStatuses: {},
  discoveries: {},
  counters: {
    attempts: 0,
    quizzesFinished: 0,
    perfectQuizzes: 0,
    mistakesFixed: 0,
    gamesHosted: 0,
    gamesJoined: 0,
    gamesWon: 0,
  },
  recentActivityIds: [],
};

export type CourseProgress = {
  readLessonCount: number;
  isPassed: boolean;
  /** 0 to 1. The exam counts as much as one lesson. */
  fraction: number;
};

export function getCourseProgress(progress: Progress, course: Course): CourseProgress {
  const readLessonCount = course.lessonIds.filter((lessonId) => lessonId in progress.readLessons).length;
  const isPassed = course.id in progress.passedExams;
  return { readLessonCount, isPassed, fraction: (readLessonCount + Number(isPassed)) / (course.lessonIds.length + 1) };
}

export function getXpBarFraction(xp: number): number {
  return (xp % XP_BAR_SPAN) / XP_BAR_SPAN;
}
