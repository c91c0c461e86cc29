import { CATEGORIES } from './content.constants';
import { questionSchema } from './content.schema';
import { COURSES, getLessonSummary } from './courses';
import { getQuestions } from './questions';

const QUESTIONS = getQuestions('mixed');

/** The expected score, from 0 to 1, of always picking the choice whose length `selectLength` returns. */
function getStrategyScore(selectLength) {
  const scores = QUESTIONS.map(({ choices, correctIndex }) => {
    const selectedLength = selectLength(...choices.map(({ length }) => length));
    const tiedChoices = choices.filter(({ length }) => length === selectedLength);
    return tiedChoices.includes(choices[correctIndex]) ? 1 / tiedChoices.length : 0;
  });
  return scores.reduce((sum, score) => sum + score) / scores.length;
}

test('there are at least 600 valid questions', () => {
  expect(questionSchema.array().parse(QUESTIONS).length).toBeGreaterThanOrEqual(600);
});

test.each(['id', 'prompt'])('no two questions share their %s', (field) => {
  const values = QUESTIONS.map((question) => question[field].toLowerCase());

  expect(values.filter((value, index) => values.indexOf(value) !== index)).toEqual([]);
});

test('the choices of a question all differ', () => {
  expect(QUESTIONS.filter(({ choices }) => new Set(choices).size < choices.length)).toEqual([]);
});

test("a question has its lesson's category", () => {
  expect(QUESTIONS.filter(({ lessonId, category }) => getLessonSummary(lessonId).category !== category)).toEqual([]);
});

test.each(CATEGORIES)('%s has at least 10 questions at each difficulty', (category) => {
  const counts = [1, 2, 3, 4, 5].map(
    (level) => getQuestions(category).filter(({ difficulty }) => difficulty === level).length,
  );

  expect(Math.min(...counts)).toBeGreaterThanOrEqual(10);
});

describe.each(COURSES)('the exam pool of $id', ({ lessonIds, examQuestionPool }) => {
  test("holds the questions of the course's lessons", () => {
    expect(examQuestionPool).toEqual(
      QUESTIONS.filter(({ lessonId }) => lessonIds.includes(lessonId)).map(({ id }) => id),
    );
  });

  test('has at least 40 questions', () => {
    expect(examQuestionPool.length).toBeGreaterThanOrEqual(40);
  });
});

test('at least 60 questions have picture choices', () => {
  expect(QUESTIONS.filter(({ choiceImageAssets }) => choiceImageAssets).length).toBeGreaterThanOrEqual(60);
});

test.each([
  ['longest', Math.max],
  ['shortest', Math.min],
])('always picking the %s choice scores under 35%%', (_, selectLength) => {
  expect(getStrategyScore(selectLength)).toBeLessThan(0.35);
});
