import { EARTH_TILT_DEGREES, getSeason, getSubsolarLatitude, JUNE_SOLSTICE_MONTH } from './seasons.rules';

test.each([
  { name: 'January', month: 0.5, north: 'winter', south: 'summer' },
  { name: 'March', month: 2.5, north: 'spring', south: 'fall' },
  { name: 'May', month: 4.5, north: 'spring', south: 'fall' },
  { name: 'June', month: 5.5, north: 'summer', south: 'winter' },
  { name: 'August', month: 7.5, north: 'summer', south: 'winter' },
  { name: 'November', month: 10.5, north: 'fall', south: 'spring' },
  { name: 'December', month: 11.5, north: 'winter', south: 'summer' },
])('$name is $north in the north and $south in the south', ({ month, north, south }) => {
  expect(getSeason(EARTH_TILT_DEGREES, month, 'north')).toBe(north);
  expect(getSeason(EARTH_TILT_DEGREES, month, 'south')).toBe(south);
});

test('an upright Earth has no seasons', () => {
  expect(getSeason(0, JUNE_SOLSTICE_MONTH, 'north')).toBe('seasonless');
});

test('the Sun is overhead at the Tropic of Cancer on the June solstice', () => {
  expect(getSubsolarLatitude(EARTH_TILT_DEGREES, JUNE_SOLSTICE_MONTH)).toBeCloseTo(23.4);
});
