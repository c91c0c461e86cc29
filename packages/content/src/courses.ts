import { LESSON_FILES } from '../data';
import { RANK_TITLES } from './content.constants';
import type { Course, Lesson, LessonSummary } from './content.types';
import { requireEntry } from './lookup';

export const COURSES: readonly Course[] = require('../data/courses.json');

const LESSON_SUMMARIES: readonly LessonSummary[] = require('../data/lesson-summaries.json');

export function getCourse(courseId: string): Course {
  const course = COURSES.find(({ id }) => id === courseId);
  return requireEntry(course, 'courseId', courseId);
}

export function getLessonSummary(lessonId: string): LessonSummary {
  const summary = LESSON_SUMMARIES.find(({ id }) => id === lessonId);
  return requireEntry(summary, 'lessonId', lessonId);
}

/** Loads the lesson's pages. Lists use `getLessonSummary`. */
export function getLesson(lessonId: string): Lesson {
  return requireEntry(LESSON_FILES[lessonId]?.(), 'lessonId', lessonId);
}

export function getRankTitle(rankIndex: number): string {
  return requireEntry(RANK_TITLES[rankIndex], 'rankIndex', rankIndex);
}
