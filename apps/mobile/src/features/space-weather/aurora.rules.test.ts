import { LONDON, SYDNEY, TROMSO } from '../../../test/support/observer-locations';
import { findRequiredKp, getAuroraChance, getGeomagneticLatitude } from './aurora.rules';

const WINNIPEG = { latitude: 49.9, longitude: -97.1 };
const DUNEDIN = { latitude: -45.9, longitude: 170.5 };
const QAANAAQ = { latitude: 77.5, longitude: -69.2 };
const NAIROBI = { latitude: -1.3, longitude: 36.8 };

test.each([
  ['London', LONDON, 47.5],
  ['Winnipeg', WINNIPEG, 59.5],
  ['Sydney', SYDNEY, 43.5],
  ['Dunedin', DUNEDIN, 53],
])("the geomagnetic latitude of %s is within 1.5° of NOAA's", (_, city, expectedLatitude) => {
  expect(Math.abs(getGeomagneticLatitude(city) - expectedLatitude)).toBeLessThan(1.5);
});

test('London needs a severe storm', () => {
  expect(findRequiredKp(LONDON)).toBe(8);
});

test('the chance rises with Kp', () => {
  expect([0, 4, 6, 9].map((kp) => getAuroraChance(kp, DUNEDIN, true))).toEqual(['none', 'low', 'possible', 'good']);
});

test('a city under the oval has a good chance on a calm night', () => {
  expect(getAuroraChance(1, TROMSO, true)).toBe('good');
});

test('in the southern hemisphere the chance rises toward the south', () => {
  expect([SYDNEY, DUNEDIN].map((city) => getAuroraChance(6, city, true))).toEqual(['none', 'possible']);
});

test('inside the ring of the oval the chance is not good', () => {
  expect(getAuroraChance(5, QAANAAQ, true)).toBe('possible');
});

test('a night that stays bright hides any storm', () => {
  expect(getAuroraChance(9, TROMSO, false)).toBe('too-bright');
});

test('no Kp brings an aurora to the equator', () => {
  expect(findRequiredKp(NAIROBI)).toBeNull();
});

test('a required Kp of 0 is a value', () => {
  expect(findRequiredKp(TROMSO)).toBe(0);
});
