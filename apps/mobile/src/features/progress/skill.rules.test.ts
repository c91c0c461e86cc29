import { getDifficulty, updateSkillRating } from './skill.rules';

const CORRECT = { isCorrect: true };
const WRONG = { isCorrect: false };

test.each([
  ['rises by exact steps of 0.05', 0.5, [CORRECT, CORRECT, CORRECT], 0.65],
  ['falls by 0.05', 0.5, [WRONG], 0.45],
  ['stops at 1', 0.95, [CORRECT, CORRECT], 1],
  ['stops at 0, and rises from there', 0, [WRONG, CORRECT], 0.05],
])('the rating %s', (_, skillRating, answers, expected) => {
  expect(updateSkillRating(skillRating, answers)).toBe(expected);
});

test.each([
  [0.1, 1],
  [0.15, 2],
  [0.5, 3],
  [0.6, 3],
  [0.65, 4],
  [0.9, 5],
])('a rating of %d asks difficulty %i', (skillRating, expected) => {
  expect(getDifficulty(skillRating)).toBe(expected);
});
