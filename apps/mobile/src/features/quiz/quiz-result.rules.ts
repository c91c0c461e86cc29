import { getQuestion } from '@orbitling/content';
import { isItemCorrect } from './session.rules';
import type { Session } from './session.schema';

type ScoreGrade = { name: 'perfect' | 'good' | 'low'; starCount: number };

export function gradeScore(score: number, total: number): ScoreGrade {
  if (score === total) return { name: 'perfect', starCount: 3 };
  return score / total >= 0.6 ? { name: 'good', starCount: 2 } : { name: 'low', starCount: 1 };
}

type LessonGroup = { lessonId: string; questionIds: string[] };

/** Questions under the lesson that teaches them, with the largest group first. */
export function groupByLesson(questionIds: readonly string[]): LessonGroup[] {
  const getLessonId = (questionId: string): string => getQuestion(questionId).lessonId;
  return [...new Set(questionIds.map(getLessonId))]
    .map((lessonId) => ({ lessonId, questionIds: questionIds.filter((id) => getLessonId(id) === lessonId) }))
    .sort((first, second) => second.questionIds.length - first.questionIds.length);
}

export function groupMissesByLesson({ items }: Session): LessonGroup[] {
  return groupByLesson(items.filter((item) => !isItemCorrect(item)).map(({ questionId }) => questionId));
}
