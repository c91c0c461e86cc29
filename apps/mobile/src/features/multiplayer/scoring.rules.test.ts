import { findPlayerAhead, getOutcome, getPoints, getStandings, isWinner } from './scoring.rules';

function createStandings(pointsById) {
  return getStandings(
    Object.entries(pointsById).map(([id, points]) => ({ id, name: id, avatarId: 0, isAway: false, points })),
  );
}

test.each([
  [0, 1000],
  [1019, 975],
  [1021, 974],
  [10_000, 750],
  [20_000, 500],
  [20_001, 0],
])('a correct answer after %i ms scores %i', (elapsedMs, expected) => {
  expect(getPoints(true, elapsedMs)).toBe(expected);
});

test('a wrong answer scores 0', () => {
  expect(getPoints(false, 0)).toBe(0);
});

test('equal scores share a position', () => {
  expect(createStandings({ zoe: [600], mia: [900], kenji: [900] })).toMatchObject([
    { id: 'mia', position: 1 },
    { id: 'kenji', position: 1 },
    { id: 'zoe', position: 3 },
  ]);
});

test('a streak counts from the last question without points', () => {
  expect(createStandings({ mia: [900, 0, 700, 800] })).toMatchObject([{ streak: 2 }]);
});

test('nobody wins with 0 points', () => {
  expect(createStandings({ mia: [0], kenji: [0] }).some(isWinner)).toBe(false);
});

test('the player ahead has the next higher score, not an equal one', () => {
  const standings = createStandings({ mia: [900], kenji: [800], zoe: [600], omar: [600] });

  expect(findPlayerAhead(standings, standings[3]).id).toBe('kenji');
});

test('a correct choice without points is late, not wrong', () => {
  expect(getOutcome(2, 2, 0)).toBe('late');
});
