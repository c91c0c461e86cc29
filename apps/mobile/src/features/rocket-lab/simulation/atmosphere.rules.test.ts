import { ATMOSPHERE_HEIGHT, getAirDensity } from './atmosphere.rules';

test('the density between two rows is close to the standard atmosphere', () => {
  expect(getAirDensity(7500)).toBeCloseTo(0.557, 1);
});

test('there is no air above the table', () => {
  expect(getAirDensity(ATMOSPHERE_HEIGHT)).toBe(0);
});
