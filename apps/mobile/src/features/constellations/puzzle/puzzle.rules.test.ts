import fc from 'fast-check';
import { chooseStar, findNextPuzzle, findTappedStar, getNextStarIndexes, PUZZLES, startPuzzle } from './puzzle.rules';

/** A Y with star 2 at its fork. */
const FORK = [
  [1, 2],
  [2, 3],
  [2, 4],
];

function playStars(lines, starIndexes) {
  return starIndexes.reduce(chooseStar, startPuzzle(lines));
}

test('at least 24 constellations have a puzzle', () => {
  expect(PUZZLES.length).toBeGreaterThanOrEqual(24);
});

test('choosing a neighbor joins the line to it', () => {
  expect(playStars(FORK, [2])).toMatchObject({ joinedLines: [[1, 2]], currentStarIndex: 2 });
});

test('either branch of a fork can come next', () => {
  expect(getNextStarIndexes(playStars(FORK, [2]))).toEqual([3, 4]);
});

test('choosing a star without a line is a miss that loses nothing', () => {
  expect(playStars(FORK, [4])).toEqual({ ...startPuzzle(FORK), hasMissed: true });
});

test('a correct star clears the miss', () => {
  expect(playStars(FORK, [4, 2]).hasMissed).toBe(false);
});

test('choosing the current star changes nothing', () => {
  expect(playStars(FORK, [1])).toEqual(startPuzzle(FORK));
});

test('a dead end continues from the last fork', () => {
  expect(playStars(FORK, [2, 3]).currentStarIndex).toBe(2);
});

test('a finished part continues at the next separate part', () => {
  expect(
    playStars(
      [
        [1, 2],
        [8, 9],
      ],
      [2],
    ).currentStarIndex,
  ).toBe(8);
});

test('a tap prefers a correct star within reach to a nearer wrong one', () => {
  const wrongStar = { starIndex: 1, x: 0, y: 0 };
  const correctStar = { starIndex: 2, x: 15, y: 0 };
  expect(findTappedStar([wrongStar, correctStar], [correctStar], { x: 2, y: 0 })).toBe(correctStar);
});

test('a tap far from every star chooses none', () => {
  const star = { starIndex: 1, x: 0, y: 0 };
  expect(findTappedStar([star], [star], { x: 100, y: 0 })).toBeUndefined();
});

test('every puzzle is solved with one tap per line, whichever branches are taken', () => {
  fc.assert(
    fc.property(fc.infiniteStream(fc.nat()), (choices) =>
      PUZZLES.every(({ lines }) => {
        const finalState = lines.reduce((state) => {
          const starIndexes = getNextStarIndexes(state);
          return chooseStar(state, starIndexes[choices.next().value % starIndexes.length]);
        }, startPuzzle(lines));
        return finalState.remainingLines.length === 0;
      }),
    ),
    { seed: 1, numRuns: 20 },
  );
});

test('the next puzzle is the easiest unsolved one', () => {
  expect(findNextPuzzle(['aries']).id).toBe('cancer');
});
