import { advanceBall, getBallDistance, getFlightStage, getLandingAngle, GROUND_DISTANCE } from './cannonball.rules';

test.each([
  [10_000, 'landed'],
  [26_000, 'landed'],
  [28_000, 'orbiting'],
  [38_000, 'orbiting'],
  [40_000, 'escaped'],
  [44_000, 'escaped'],
])('a shot at %d km/h ends up %s', (speed, expectedStage) => {
  expect(getFlightStage(speed, advanceBall(speed, 0, 100))).toBe(expectedStage);
});

test('a faster ball lands farther away', () => {
  expect(getLandingAngle(24_000)).toBeGreaterThan(getLandingAngle(12_000));
});

test('a slow ball stops at the ground', () => {
  expect(getBallDistance(18_000, advanceBall(18_000, 0, 100))).toBeCloseTo(GROUND_DISTANCE);
});

test('a ball at 28,000 km/h keeps its height on the far side of Earth', () => {
  expect(getBallDistance(28_000, Math.PI)).toBe(1);
});
