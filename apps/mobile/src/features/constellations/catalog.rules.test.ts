import { existsSync } from 'node:fs';
import path from 'node:path';
import { createFrameView, projectDirection } from '../../components/scene/sky-projection.rules';
import { getDistance } from '../../platform/point.rules';
import {
  CONSTELLATIONS,
  getBestMonthIndex,
  getConstellation,
  getFigureAsset,
  getStar,
  getStarName,
  STAR_NAMES,
  STARS,
} from './catalog.rules';
import { formatMonth } from './constellations.messages';

const IMAGE_DIRECTORY = path.join(path.dirname(require.resolve('@orbitling/artwork/package.json')), 'images');
const ILLUSTRATED = CONSTELLATIONS.filter(({ hasFigure }) => hasFigure);

test('the catalog has about 5,000 stars', () => {
  expect(STARS).toHaveLength(5079);
});

test('stars are sorted brightest first', () => {
  const magnitudes = STARS.map(({ magnitude }) => magnitude);
  expect(magnitudes).toEqual([...magnitudes].sort((first, second) => first - second));
});

test('each of the 88 constellations has its own story', () => {
  expect(new Set(CONSTELLATIONS.map(({ story }) => story)).size).toBe(88);
});

test('each constellation has its own named brightest star', () => {
  expect(new Set(CONSTELLATIONS.map(({ brightestStarIndex }) => getStarName(brightestStarIndex))).size).toBe(88);
});

test('every line joins two different stars', () => {
  expect(
    CONSTELLATIONS.flatMap(({ lines }) => lines).filter(([start, end]) => getStar(start) === getStar(end)),
  ).toEqual([]);
});

test.each([
  ['orion', 'January'],
  ['leo', 'April'],
  ['crux', 'May'],
  ['scorpius', 'July'],
  ['andromeda', 'November'],
])('%s is best in %s', (constellationId, expectedMonth) => {
  expect(formatMonth(getBestMonthIndex(getConstellation(constellationId)))).toBe(expectedMonth);
});

test('all 12 zodiac constellations have a figure', () => {
  expect(ILLUSTRATED.filter(({ isZodiac }) => isZodiac)).toHaveLength(12);
});

test.each([
  ['northern', 8, 1],
  ['southern', 5, -1],
])('the %s sky has %i figures outside the zodiac', (_, expectedCount, sign) => {
  expect(ILLUSTRATED.filter(({ isZodiac, frame }) => !isZodiac && Math.sign(frame.declination) === sign)).toHaveLength(
    expectedCount,
  );
});

test('every figure has an image', () => {
  expect(
    ILLUSTRATED.map(getFigureAsset).filter((asset) => !existsSync(path.join(IMAGE_DIRECTORY, `${asset}.webp`))),
  ).toEqual([]);
});

test.each([
  ['Sirius', 'collar tag', 'canis-major', { x: 312, y: 129 }],
  ['Elnath', 'horn tip', 'taurus', { x: 66, y: 46 }],
  ['Rigel', 'ankle', 'orion', { x: 242, y: 332 }],
  ['Peacock', 'head', 'pavo', { x: 106, y: 96 }],
])('%s lies on the %s in the drawing of %s', (starName, _, constellationId, drawnPoint) => {
  const [starIndex] = [...STAR_NAMES].find(([, name]) => name === starName);
  const drawingView = createFrameView(getConstellation(constellationId).frame, 400);
  expect(getDistance(projectDirection(getStar(starIndex).direction, drawingView), drawnPoint)).toBeLessThan(2);
});
