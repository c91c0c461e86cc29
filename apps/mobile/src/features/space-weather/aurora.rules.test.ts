import { LONDON, SYDNEY, TROMSO } from '../../../test/support/observer-locations';
import { findRequiredKp, getAuroraChance, getGeomagneticLatitude } from './aurora.rules';

const WINNIPEG = { latitude: 49.9, longitude: -97.1 };
const KYIV = { latitude: 50.45, longitude: 30.5 };
const DUNEDIN = { latitude: -45.9, longitude: 170.5 };
const QAANAAQ = { latitude: 77.5, longitude: -69.2 };
const NAIROBI = { latitude: -1.3, longitude: 36.8 };

test('Winnipeg is about 10° nearer to the geomagnetic pole than Kyiv, at the same geographic latitude', () => {
  expect(getGeomagneticLatitude(WINNIPEG) - getGeomagneticLatitude(KYIV)).toBeCloseTo(10, -0.5);
});

test('the chance rises with Kp', () => {
  expect([0, 4, 6, 9].map((kp) => getAuroraChance(kp, LONDON, true))).toEqual(['none', 'low', 'possible', 'good']);
});

test('a city under the oval has a good chance on a calm night', () => {
  expect(getAuroraChance(1, TROMSO, true)).toBe('good');
});

test('in the southern hemisphere the chance rises toward the south', () => {
  expect([SYDNEY, DUNEDIN].map((city) => getAuroraChance(8, city, true))).toEqual(['none', 'possible']);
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
