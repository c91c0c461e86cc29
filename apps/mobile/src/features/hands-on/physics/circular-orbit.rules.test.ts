import { GEOSTATIONARY_LEVEL, getCircularOrbit } from './circular-orbit.rules';

test('the lowest orbit takes 90 minutes', () => {
  expect(getCircularOrbit(0).periodSeconds / 60).toBeCloseTo(90, 0);
});

test('an orbit 35,786 km up takes one turn of Earth', () => {
  const { altitudeKilometers, periodSeconds } = getCircularOrbit(GEOSTATIONARY_LEVEL);
  expect(altitudeKilometers).toBeCloseTo(35_786);
  expect(periodSeconds / 3600).toBeCloseTo(23.93);
});

test('a higher satellite moves more slowly', () => {
  expect(getCircularOrbit(0).kilometersPerSecond).toBeCloseTo(7.7, 1);
  expect(getCircularOrbit(GEOSTATIONARY_LEVEL).kilometersPerSecond).toBeCloseTo(3.1, 1);
});
