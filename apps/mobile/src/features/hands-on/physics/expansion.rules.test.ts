import { getDistance } from '../../../platform/point.rules';
import { getComovingPosition, getSeparation } from './expansion.rules';

function getGap(observer, galaxy, scaleFactor) {
  return getDistance({ x: 0, y: 0 }, getSeparation(observer, galaxy, scaleFactor));
}

test.each([
  [0, 0],
  [5, -3],
  [-40, 12],
])('doubling space doubles the gap to a galaxy, seen from cell (%d, %d)', (column, row) => {
  const observer = getComovingPosition(column, row);
  const galaxy = getComovingPosition(1, 1);
  expect(getGap(observer, galaxy, 2)).toBeCloseTo(2 * getDistance(observer, galaxy));
});

test('an observer does not see their own galaxy move', () => {
  const observer = getComovingPosition(5, -3);
  expect(getGap(observer, observer, 2)).toBe(0);
});
