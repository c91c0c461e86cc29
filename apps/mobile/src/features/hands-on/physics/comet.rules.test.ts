import { getDistance, getPolarPoint } from '../../../platform/point.rules';
import { getComet, getCometLeg, getSunPosition } from './comet.rules';

const ORBIT = { x: 0, y: 0, radiusX: 5, radiusY: 4 };
const SUN = { x: -3, y: 0 };

test('the Sun is at a focus of the orbit', () => {
  expect(getSunPosition(ORBIT)).toEqual(SUN);
});

test.each([0, 0.2, 0.5, 0.7, 0.9])('the tail points straight away from the Sun at %d of the trip', (tripFraction) => {
  const { position, tailDirection } = getComet(ORBIT, tripFraction);
  expect(getDistance(SUN, getPolarPoint(position, 1, tailDirection))).toBeCloseTo(getDistance(SUN, position) + 1, 6);
});

test('the tail is shorter far from the Sun', () => {
  expect(getComet(ORBIT, 0).tailLength / getComet(ORBIT, 0.5).tailLength).toBeCloseTo(0.25);
});

test('a trip runs from far away, past the Sun and out again', () => {
  expect([0, 0.25, 0.5, 0.75, 1].map(getCometLeg)).toEqual(['far', 'inbound', 'near', 'outbound', 'far']);
});
