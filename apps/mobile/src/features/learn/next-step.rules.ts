import { COURSES, getLessonSummary, type Course } from '@orbitling/content';
import type { Progress } from '../progress/progress.types';

export type NextStep =
  { kind: 'lesson'; course: Course; lessonId: string } | { kind: 'exam'; course: Course } | { kind: 'quiz' };

/** The course's first unread lesson, then its exam. Null once both are done. */
function getCourseStep(progress: Progress, course: Course): NextStep | null {
  const lessonId = course.lessonIds.find((id) => !(id in progress.readLessons));
  if (lessonId) return { kind: 'lesson', course, lessonId };
  return course.id in progress.passedExams ? null : { kind: 'exam', course };
}

/** Continues the course that was read last, and otherwise the first unfinished one. */
export function getNextStep(progress: Progress): NextStep {
  const lastLessonId = Object.keys(progress.readLessons).at(-1) ?? '';
  const courses = [...COURSES.filter(({ lessonIds }) => lessonIds.includes(lastLessonId)), ...COURSES];
  return courses.map((course) => getCourseStep(progress, course)).find(Boolean) ?? { kind: 'quiz' };
}

export function getCourseCover(course: Course): string {
  return getLessonSummary(course.lessonIds[0] ?? '').coverAsset;
}
