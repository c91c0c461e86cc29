import { getQuestion } from '@orbitling/content';
import { isItemCorrect } from './session.rules';
import type { Session } from './session.schema';

type ScoreGrade = { name: 'perfect' | 'good' | 'low'; starCount: number };

export function gradeScore(score: number, total: number): ScoreGrade {
  if (score === total) return { name: 'perfect', starCount: 3 };
  return score / total >= 0.6 ? { name: 'good', starCount: 2 } : { name: 'low', starCount: 1 };
}

/** The missed questions under the lesson that teaches them, with the most missed lesson first. */
export function groupMissesByLesson({ items }: Session): { lessonId: string; questionIds: string[] }[] {
  const missedQuestions = items.filter((item) => !isItemCorrect(item)).map(({ questionId }) => getQuestion(questionId));
  return [...new Set(missedQuestions.map(({ lessonId }) => lessonId))]
    .map((lessonId) => ({
      lessonId,
      questionIds: missedQuestions.filter((question) => question.lessonId === lessonId).map(({ id }) => id),
    }))
    .sort((first, second) => second.questionIds.length - first.questionIds.length);
}
