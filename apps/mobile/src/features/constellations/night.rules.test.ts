import { Body } from 'astronomy-engine';
import { locateDirection } from '../../components/scene/sky-projection.rules';
import { searchCities } from '../observer-location/cities.rules';
import { getSkyPosition } from '../observer-location/sky-position.rules';
import { createNight, formatNightTime, getBodyDirection, getHorizonAxes } from './night.rules';

const [LONDON] = searchCities('London');
const [SYDNEY] = searchCities('Sydney');
const [TROMSO] = searchCities('Tromso');

function getDefaultTime(now, location) {
  const night = createNight(new Date(now), location);
  return formatNightTime(night, night.defaultMinute, location);
}

test('by day the chart opens at 9 PM', () => {
  expect(getDefaultTime('2027-01-08T10:00Z', LONDON)).toBe('9:00 PM');
});

test('at night the chart opens at the current time', () => {
  expect(getDefaultTime('2027-01-09T02:30Z', LONDON)).toBe('2:30 AM');
});

test('the chart opens at dusk when the sky is still bright at 9 PM', () => {
  expect(createNight(new Date('2027-06-21T10:00Z'), LONDON).defaultMinute).toBe(0);
});

test('Tromsø has no dark night in June', () => {
  expect(createNight(new Date('2027-06-21T10:00Z'), TROMSO).isDark).toBe(false);
});

test('a bright night is still in progress after midnight', () => {
  expect(getDefaultTime('2027-06-21T23:00Z', TROMSO)).toBe('1:00 AM');
});

test.each([
  { name: Body.Moon, location: LONDON },
  { name: Body.Moon, location: SYDNEY },
  { name: Body.Jupiter, location: LONDON },
  { name: Body.Saturn, location: SYDNEY },
])('$name is within 0.05° of its ephemeris position over $location.cityName', ({ name, location }) => {
  const night = createNight(new Date('2027-01-15T08:00Z'), location);
  const minute = 215;
  const body = night.bodies.find((candidate) => candidate.name === name);
  const expected = getSkyPosition(name, new Date(night.startMs + minute * 60_000), location);
  expect(locateDirection(getBodyDirection(body, night, minute), getHorizonAxes(night, minute))).toEqual({
    altitude: expect.closeTo(expected.altitude, 1),
    azimuth: expect.closeTo(expected.azimuth, 1),
  });
});
