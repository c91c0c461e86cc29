import { INITIAL_PROGRESS } from '../progress/progress.rules';
import { getAchievementItems, getCardItems, splitIntoRows } from './collection.rules';

const EARLIER = '2027-01-01T10:00:00.000Z';
const LATER = '2027-01-02T10:00:00.000Z';

test('owned cards come first, newest first', () => {
  const ownedCards = { mars: { earnedAt: EARLIER, count: 1 }, pluto: { earnedAt: LATER, count: 1 } };

  const items = getCardItems({ ...INITIAL_PROGRESS, ownedCards });

  expect(items.slice(0, 2).map(({ id }) => id)).toEqual(['pluto', 'mars']);
});

test('earned achievements come first, then the one closest to its target', () => {
  const items = getAchievementItems({ ...INITIAL_PROGRESS, bestStreakDays: 6, achievements: { ignition: EARLIER } });

  expect(items.slice(0, 2).map(({ id }) => id)).toEqual(['ignition', 'week-in-orbit']);
});

test("an achievement's value stops at its target", () => {
  const items = getAchievementItems({ ...INITIAL_PROGRESS, xp: 900 });

  expect(items.find(({ id }) => id === 'powered-up').value).toBe(500);
});

test('the last row holds the remaining items', () => {
  expect(splitIntoRows([1, 2, 3, 4, 5], 3)).toEqual([
    [1, 2, 3],
    [4, 5],
  ]);
});
