import { isLitOnRight } from './phase-outline.rules';

test.each([
  [90, 51, true],
  [270, 51, false],
  [90, -34, false],
  [270, -34, true],
])('at cycle angle %i and latitude %i, lit on the right is %s', (cycleAngle, latitude, expected) => {
  expect(isLitOnRight(cycleAngle, latitude)).toBe(expected);
});
