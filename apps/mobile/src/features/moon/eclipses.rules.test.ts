import { LONDON, SYDNEY } from '../../../test/support/observer-locations';
import { getNextLunarEclipse, getNextSolarEclipse } from './eclipses.rules';

const START = new Date('2028-08-01');

test('the total lunar eclipse of 2028 is within 2 minutes of the NASA time', () => {
  expect(Math.abs(getNextLunarEclipse(START, SYDNEY).instant - Date.parse('2028-12-31T16:52Z'))).toBeLessThan(120_000);
});

test('a lunar eclipse is visible where the Moon is up', () => {
  expect(getNextLunarEclipse(START, SYDNEY).isVisible).toBe(true);
});

test('a lunar eclipse is not visible from the day side of Earth', () => {
  expect(getNextLunarEclipse(START, { latitude: 40.71, longitude: -74.01 }).isVisible).toBe(false);
});

test.each([
  { location: LONDON, expected: ['partial', '2027-08-02'] },
  { location: SYDNEY, expected: ['total', '2028-07-22'] },
])('the next solar eclipse in $location.cityName is $expected', ({ location, expected }) => {
  const { kind, instant } = getNextSolarEclipse(new Date('2027-01-08'), location);
  expect([kind, instant.toISOString().slice(0, 10)]).toEqual(expected);
});
