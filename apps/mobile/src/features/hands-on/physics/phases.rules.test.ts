import { getMoonLighting, getNightOutline, getPhaseIndex } from './phases.rules';

function getMoonNightOutline(lapFraction) {
  return getNightOutline({ x: 0, y: 0 }, 1, getMoonLighting(lapFraction));
}

function getPolygonArea(points) {
  const crossProducts = points.map(
    (point, index) => point.x * points.at(index - 1).y - point.y * points.at(index - 1).x,
  );
  return Math.abs(crossProducts.reduce((sum, product) => sum + product)) / 2;
}

test.each([
  { phase: 'new', lapFraction: 0, darkFraction: 1 },
  { phase: 'crescent', lapFraction: 1 / 6, darkFraction: 0.75 },
  { phase: 'quarter', lapFraction: 0.25, darkFraction: 0.5 },
  { phase: 'gibbous', lapFraction: 2 / 3, darkFraction: 0.25 },
  { phase: 'full', lapFraction: 0.5, darkFraction: 0 },
])('the night side covers $darkFraction of a $phase Moon', ({ lapFraction, darkFraction }) => {
  expect(getPolygonArea(getMoonNightOutline(lapFraction)) / Math.PI).toBeCloseTo(darkFraction);
});

test('the first quarter is lit on the right', () => {
  expect(Math.max(...getMoonNightOutline(0.25).map(({ x }) => x))).toBeCloseTo(0);
});

test('the last quarter is lit on the left', () => {
  expect(Math.min(...getMoonNightOutline(0.75).map(({ x }) => x))).toBeCloseTo(0);
});

test('the end of a lap is a new Moon again', () => {
  expect(getPhaseIndex(0.98)).toBe(0);
});
