import { GeoMoon, HelioVector, RotateVector, Rotation_EQJ_ECL } from 'astronomy-engine';
import { KM_PER_AU } from '../../../platform/astronomy.constants';
import { getCrossProduct, getLength, scaleVector, subtractVectors } from '../../../platform/vector.rules';
import { FIRST_DAY, LAST_DAY, toDay } from '../timeline.rules';
import { createEphemeris } from './ephemeris.rules';
import { getLunarOffsetKm } from './lunar-position.rules';
import { getKeyframeDay, getPositionAu } from './position.rules';

const EPHEMERIS = createEphemeris();
const J2000_JULIAN_DAY = 2451545;

function getRelativeError(actual, expected) {
  return getLength(subtractVectors(actual, expected)) / getLength(expected);
}

function getHalleyPosition(isoDate) {
  return getPositionAu(EPHEMERIS, 'halley', toDay(new Date(isoDate)));
}

test.each([
  ['mercury', 2445155.5, [0.35012, 0.01678, -0.03078]],
  ['venus', 2452763.5, [0.65228, -0.32014, -0.04203]],
  ['earth', 2459059.5, [0.59776, -0.82072, 4e-5]],
  ['mars', 2460099.5, [-1.54316, 0.62541, 0.05096]],
  ['jupiter', 2461120.5, [-2.25301, 4.73125, 0.03075]],
  ['saturn', 2462170.5, [6.95174, 6.00782, -0.38133]],
  ['uranus', 2463220.5, [1.72808, 19.00777, 0.04813]],
  ['neptune', 2464270.5, [27.92185, 10.48732, -0.85939]],
  ['pluto', 2465320.5, [29.58669, -23.75633, -6.01606]],
])('%s is within 0.1%% of JPL Horizons on Julian day %d', (bodyId, julianDay, expected) => {
  const position = getPositionAu(EPHEMERIS, bodyId, julianDay - J2000_JULIAN_DAY);

  expect(getRelativeError(position, expected)).toBeLessThan(0.001);
});

test.each(['Mercury', 'Venus', 'Earth', 'Mars', 'Jupiter', 'Saturn', 'Uranus', 'Neptune', 'Pluto'])(
  '%s is within 0.1%% of astronomy-engine midway between all keyframes',
  (name) => {
    const errors = EPHEMERIS.mars.slice(1).map((_, index) => {
      const day = getKeyframeDay(index + 0.5);
      const { x, y, z } = RotateVector(Rotation_EQJ_ECL(), HelioVector(name, day));
      return getRelativeError(getPositionAu(EPHEMERIS, name.toLowerCase(), day), [x, y, z]);
    });

    expect(Math.max(...errors)).toBeLessThan(0.001);
  },
);

test('a planet does not jump at a keyframe', () => {
  const keyframeDay = getKeyframeDay(20);
  const before = getPositionAu(EPHEMERIS, 'mars', keyframeDay - 1e-6);
  const after = getPositionAu(EPHEMERIS, 'mars', keyframeDay + 1e-6);

  expect(getRelativeError(before, after)).toBeLessThan(1e-7);
});

test.each([FIRST_DAY, 0, 9870, LAST_DAY])('the Moon is within 1%% of astronomy-engine on day %d', (day) => {
  const { x, y, z } = RotateVector(Rotation_EQJ_ECL(), GeoMoon(day));

  expect(getRelativeError(getLunarOffsetKm(day), scaleVector([x, y, z], KM_PER_AU))).toBeLessThan(0.01);
});

test.each([
  ['1986-02-09', 0.59],
  ['2023-12-09', 35.1],
  ['2061-07-28', 0.59],
])('on %s Halley’s Comet is %d au from the Sun', (isoDate, expectedAu) => {
  expect(getLength(getHalleyPosition(isoDate))).toBeCloseTo(expectedAu, 1);
});

test('Halley’s Comet passes 0.42 au from Earth on 10 April 1986', () => {
  const earth = getPositionAu(EPHEMERIS, 'earth', toDay(new Date('1986-04-10T21:00Z')));

  expect(getLength(subtractVectors(getHalleyPosition('1986-04-10T21:00Z'), earth))).toBeCloseTo(0.42, 1);
});

test('Halley’s Comet orbits against the direction of the planets', () => {
  const [, , northComponent] = getCrossProduct(getHalleyPosition('2061-07-01'), getHalleyPosition('2061-07-02'));

  expect(northComponent).toBeLessThan(0);
});
