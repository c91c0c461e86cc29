import { getFillLevel, JUPITER_WIDTH_IN_EARTHS, pourEarths } from './jupiter-volume.rules';

test('pouring stops at 1,300 Earths', () => {
  expect(pourEarths(1290, 1)).toBe(1300);
});

test('that volume makes Jupiter about 11 Earths wide', () => {
  expect(JUPITER_WIDTH_IN_EARTHS).toBeCloseTo(11, 0);
});

test.each([
  [0, 0],
  [203, 0.25],
  [650, 0.5],
  [1300, 1],
])('%d Earths fill the sphere to %d of its diameter', (earthCount, expectedLevel) => {
  expect(getFillLevel(earthCount)).toBeCloseTo(expectedLevel);
});
