import { applySteps, createQuiz } from '../../../test/support/activity-builders';
import { getDueMistakeIds, getSeenQuestionIds } from './answers.rules';

const missOn = (day) => [createQuiz(0, { total: 1 }), `2027-01-${day}T10:00`];
const answerOn = (day) => [createQuiz(1, { total: 1 }), `2027-01-${day}T10:00`];

test.each([
  ['is not due on the day of the miss', [missOn(10)], 10, []],
  ['is due on the next day', [missOn(10)], 11, ['question-01']],
  ['is due again after one correct answer', [missOn(10), answerOn(11)], 12, ['question-01']],
  ['is not fixed by two correct answers on one day', [missOn(10), answerOn(11), answerOn(11)], 12, ['question-01']],
  ['is fixed by correct answers on two later days', [missOn(10), answerOn(11), answerOn(12)], 13, []],
  ['starts again after another miss', [missOn(10), answerOn(11), missOn(12), answerOn(13)], 14, ['question-01']],
])('a missed question %s', (_, steps, day, expectedIds) => {
  expect(getDueMistakeIds(applySteps(...steps).progress, `2027-01-${day}`)).toEqual(expectedIds);
});

test('a fixed mistake is counted once', () => {
  const { progress } = applySteps(missOn(10), answerOn(11), answerOn(12), answerOn(13));

  expect(progress.counters.mistakesFixed).toBe(1);
});

test('correct and wrong answers both count as seen', () => {
  const { progress } = applySteps(createQuiz(1, { total: 2 }));

  expect(getSeenQuestionIds(progress)).toEqual(['question-01', 'question-02']);
});
