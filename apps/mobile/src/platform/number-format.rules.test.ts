import { formatCount, formatNumber } from './number-format.rules';

test.each([
  [999, 0, '999'],
  [1234567.891, 2, '1,234,567.89'],
  [-1500, 0, '−1,500'],
  [-0.2, 0, '0'],
])('%d with %i fraction digits is "%s"', (value, fractionDigits, expected) => {
  expect(formatNumber(value, fractionDigits)).toBe(expected);
});

test.each([
  [0, '0 lessons'],
  [1, '1 lesson'],
])('a count of %i is "%s"', (count, expected) => {
  expect(formatCount(count, 'lesson')).toBe(expected);
});
