import type { LocalDate } from '../../platform/local-date.rules';
import type { Answer, Progress } from './progress.types';
import { findIds, getStatus, setStatuses } from './status-table.rules';

/** `recalled` is a mistake that has been answered correctly once. */
const STATUSES = { seen: 's', missed: 'm', recalled: 'r' };
const MISTAKE_STATUSES = [STATUSES.missed, STATUSES.recalled];

export function countCorrect(answers: readonly Answer[]): number {
  return answers.filter(({ isCorrect }) => isCorrect).length;
}

function updateCategoryScores(progress: Progress, answers: readonly Answer[]): Progress['categoryScores'] {
  const scores = { ...progress.categoryScores };
  for (const { category, isCorrect } of answers) {
    const { correctCount, answerCount } = scores[category] ?? { correctCount: 0, answerCount: 0 };
    scores[category] = { correctCount: correctCount + Number(isCorrect), answerCount: answerCount + 1 };
  }
  return scores;
}

function getPracticedIds({ practicedMistakes }: Progress, today: LocalDate): string[] {
  return practicedMistakes?.date === today ? practicedMistakes.questionIds : [];
}

/** A mistake is fixed by a correct answer on each of two later days. A new miss starts it again. */
function getNextStatus(status: string, isCorrect: boolean): string {
  if (!isCorrect) return STATUSES.missed;
  return status === STATUSES.missed ? STATUSES.recalled : STATUSES.seen;
}

/** What every quiz, exam and Daily Challenge records, whatever it awards. */
export function applyAnswers(progress: Progress, answers: readonly Answer[], today: LocalDate): Progress {
  const practicedIds = new Set(getPracticedIds(progress, today));
  const nextStatuses: Record<string, string> = {};
  let { mistakesFixed } = progress.counters;
  for (const { questionId, isCorrect } of answers) {
    if (isCorrect && practicedIds.has(questionId)) continue;
    const status = getStatus(progress.questionStatuses, questionId);
    const nextStatus = getNextStatus(status, isCorrect);
    nextStatuses[questionId] = nextStatus;
    if (nextStatus !== STATUSES.seen) practicedIds.add(questionId);
    else if (status === STATUSES.recalled) mistakesFixed += 1;
  }
  return {
    ...progress,
    questionStatuses: setStatuses(progress.questionStatuses, nextStatuses),
    practicedMistakes: { date: today, questionIds: [...practicedIds] },
    categoryScores: updateCategoryScores(progress, answers),
    counters: { ...progress.counters, mistakesFixed, attempts: progress.counters.attempts + 1 },
  };
}

export function getSeenQuestionIds({ questionStatuses }: Progress): string[] {
  return findIds(questionStatuses, Object.values(STATUSES));
}

/** Missed questions that are still being practiced. */
export function getMistakeIds({ questionStatuses }: Progress): string[] {
  return findIds(questionStatuses, MISTAKE_STATUSES);
}

export function getDueMistakeIds(progress: Progress, today: LocalDate): string[] {
  const practicedIds = getPracticedIds(progress, today);
  return getMistakeIds(progress).filter((questionId) => !practicedIds.includes(questionId));
}
