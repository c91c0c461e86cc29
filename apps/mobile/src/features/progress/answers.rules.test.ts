import { applySteps, createQuiz } from '../../../test/support/activity-builders';
import { getDueMistakeIds } from './answers.rules';

const missOn = (day) => [createQuiz(0, { total: 1 }), `2027-01-${day}T10:00`];
const answerOn = (day) => [createQuiz(1, { total: 1 }), `2027-01-${day}T10:00`];

test.each([
  ['is not due on the day of the miss', [missOn(10)], 10, []],
  ['is due on the next day', [missOn(10)], 11, ['question-0']],
  ['is due again after one correct answer', [missOn(10), answerOn(11)], 12, ['question-0']],
  ['is not fixed by two correct answers on one day', [missOn(10), answerOn(11), answerOn(11)], 12, ['question-0']],
  ['is fixed by correct answers on two later days', [missOn(10), answerOn(11), answerOn(12)], 13, []],
  ['starts again after another miss', [missOn(10), answerOn(11), missOn(12), answerOn(13)], 14, ['question-0']],
])('a missed question %s', (_, steps, day, expectedIds) => {
  expect(getDueMistakeIds(applySteps(...steps).progress, `2027-01-${day}`)).toEqual(expectedIds);
});
