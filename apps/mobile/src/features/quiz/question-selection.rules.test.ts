import { selectQuestion } from './question-selection.rules';

const POOL = [
  { id: 'easy', difficulty: 1 },
  { id: 'medium-a', difficulty: 3 },
  { id: 'medium-b', difficulty: 3 },
  { id: 'hard', difficulty: 4 },
];

test.each([
  ['an unseen question comes before a seen one', { seenIds: ['medium-a'], askedIds: [] }, 'medium-b'],
  [
    'a seen question of the exact difficulty comes before an unseen one of another',
    { seenIds: ['medium-a', 'medium-b'], askedIds: [] },
    'medium-a',
  ],
  ['a question is not repeated within an attempt', { seenIds: ['medium-b'], askedIds: ['medium-a'] }, 'medium-b'],
  ['an exhausted difficulty falls back to the nearest', { seenIds: [], askedIds: ['medium-a', 'medium-b'] }, 'hard'],
])('%s', (_, context, expectedId) => {
  expect(selectQuestion(POOL, { skillRating: 0.5, ...context }, () => 0).id).toBe(expectedId);
});
