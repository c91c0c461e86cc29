import { CATEGORIES, getQuestion } from '@orbitling/content';
import { createFakeRandomSource } from '../../../dev/random-source.fake';
import { createMatch } from './match.rules';
import { MAX_PLAYER_COUNT, ONE_DEVICE_QUESTION_COUNTS } from './multiplayer.constants';

function createSeededMatch(topic, questionCount, options) {
  return createMatch({ topic, questionCount }, createFakeRandomSource('match'), options);
}

test.each(CATEGORIES)('%s has a different question for every turn of the largest one-device game', (topic) => {
  const { maximum } = ONE_DEVICE_QUESTION_COUNTS;

  const { questions } = createSeededMatch(topic, maximum, { questionsPerRound: MAX_PLAYER_COUNT });

  expect(new Set(questions.map(({ id }) => id)).size).toBe(maximum * MAX_PLAYER_COUNT);
});

test('difficulty is equal within a round and rises between rounds', () => {
  const { questions } = createSeededMatch('planets', 4, { questionsPerRound: 2 });

  expect(questions.map(({ difficulty }) => difficulty)).toEqual([1, 1, 2, 2, 3, 3, 4, 4]);
});

test('shuffling keeps the correct choice and its picture', () => {
  const getCorrectChoice = ({ choices, choiceImageAssets, correctIndex }) => [
    choices[correctIndex],
    choiceImageAssets?.[correctIndex],
  ];

  const { questions } = createSeededMatch('planets', 20);

  expect(questions.map(getCorrectChoice)).toEqual(questions.map(({ id }) => getCorrectChoice(getQuestion(id))));
});

test('the next match repeats no question', () => {
  const { seenIds } = createSeededMatch('sun', 10);

  const { questions } = createSeededMatch('sun', 10, { seenIds });

  expect(questions.filter(({ id }) => seenIds.includes(id))).toEqual([]);
});
