import { searchCities } from '../observer-location/cities.rules';
import { getConstellation } from './catalog.rules';
import { createNight } from './night.rules';
import { getSighting, listTargets } from './sighting.rules';

function getNight(cityName, date = '2027-01-08') {
  return createNight(new Date(`${date}T09:00Z`), searchCities(cityName)[0]);
}

function listNames(night, filter, query = '') {
  return listTargets(night, night.defaultMinute, filter, query).map(({ target }) => target.name);
}

test.each([
  ['orion', 'up', 'London'],
  ['virgo', 'up-another-time', 'London'],
  ['sagittarius', 'out-of-season', 'London'],
  ['crux', 'never-up', 'London'],
  ['ursa-minor', 'never-up', 'Sydney'],
])('on a January evening %s is %s in %s', (constellationId, expectedStatus, cityName) => {
  const night = getNight(cityName);
  expect(getSighting(getConstellation(constellationId), night, night.defaultMinute).status).toBe(expectedStatus);
});

test('a constellation that rises later is sighted when it is highest', () => {
  const night = getNight('London');
  expect(getSighting(getConstellation('virgo'), night, night.defaultMinute).azimuth).toBeCloseTo(180, -1);
});

test("tonight's list starts with the planets and then the brightest constellations", () => {
  expect(listNames(getNight('London'), 'tonight').slice(0, 5)).toEqual([
    'Jupiter',
    'Saturn',
    'Canis Major',
    'Auriga',
    'Orion',
  ]);
});

test("tonight's list leaves out what stays below the horizon", () => {
  expect(listNames(getNight('London'), 'tonight')).not.toContain('Crux');
});

test("tonight's list is empty without a dark sky", () => {
  expect(listNames(getNight('Tromso', '2027-06-21'), 'tonight')).toEqual([]);
});

test.each([
  ['bootes', 'Boötes'],
  ['lion', 'Leo'],
  ['betelgeuse', 'Orion'],
  ['mars', 'Mars'],
  ['Big Dipper', 'Ursa Major'],
  ['pleiades', 'Taurus'],
])('a search for "%s" finds %s first', (query, expectedName) => {
  expect(listNames(getNight('London'), 'all', query)[0]).toBe(expectedName);
});

test('a search ignores the filter', () => {
  expect(listNames(getNight('London'), 'tonight', 'southern cross')).toEqual(['Crux']);
});
