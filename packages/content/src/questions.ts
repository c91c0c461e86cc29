import { QUESTION_FILES } from '../data';
import type { Category, Question } from './content.types';
import { createLazyGetter, requireEntry } from './lookup';

const getAllQuestions = createLazyGetter(() => Object.values(QUESTION_FILES).flatMap((loadFile) => loadFile()));
const getQuestionsById = createLazyGetter(() => new Map(getAllQuestions().map((question) => [question.id, question])));

export type CategoryFilter = Category | 'mixed';

export function getQuestions(filter: CategoryFilter): readonly Question[] {
  return filter === 'mixed' ? getAllQuestions() : getAllQuestions().filter(({ category }) => category === filter);
}

/** A stored id can outlive its question when a release changes the content. */
export function hasQuestion(questionId: string): boolean {
  return getQuestionsById().has(questionId);
}

export function getQuestion(questionId: string): Question {
  return requireEntry(getQuestionsById().get(questionId), 'questionId', questionId);
}
