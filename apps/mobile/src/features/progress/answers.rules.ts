import type { LocalDate } from '../../platform/local-date.rules';
import type { Answer, Progress } from './progress.types';

const CORRECT_ANSWERS_TO_FIX_MISTAKE = 2;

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

/** A mistake is fixed by a correct answer on each of two later days. A new miss starts it again. */
function updateMistakes(
  progress: Progress,
  answers: readonly Answer[],
  today: LocalDate,
): Pick<Progress, 'mistakes' | 'counters'> {
  const mistakes = { ...progress.mistakes };
  let { mistakesFixed } = progress.counters;
  for (const { questionId, isCorrect } of answers) {
    if (!isCorrect) mistakes[questionId] = { correctCount: 0, lastAnsweredOn: today };
    const mistake = mistakes[questionId];
    if (!mistake || mistake.lastAnsweredOn === today) continue;

    const correctCount = mistake.correctCount + 1;
    if (correctCount < CORRECT_ANSWERS_TO_FIX_MISTAKE) {
      mistakes[questionId] = { correctCount, lastAnsweredOn: today };
    } else {
      delete mistakes[questionId];
      mistakesFixed += 1;
    }
  }
  return { mistakes, counters: { ...progress.counters, mistakesFixed } };
}

/** What every quiz, exam and Daily Challenge records, whatever it awards. */
export function applyAnswers(progress: Progress, answers: readonly Answer[], today: LocalDate): Progress {
  const { mistakes, counters } = updateMistakes(progress, answers, today);
  const newQuestionIds = answers
    .map(({ questionId }) => questionId)
    .filter((id) => !progress.seenQuestionIds.includes(id));
  return {
    ...progress,
    mistakes,
    counters: { ...counters, attempts: counters.attempts + 1 },
    categoryScores: updateCategoryScores(progress, answers),
    seenQuestionIds: progress.seenQuestionIds.concat(newQuestionIds),
  };
}

export function getDueMistakeIds({ mistakes }: Progress, today: LocalDate): string[] {
  return Object.keys(mistakes).filter((questionId) => mistakes[questionId]?.lastAnsweredOn !== today);
}
