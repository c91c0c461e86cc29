import { findSprite, layOutFrame, MODEL, TODAY, VIEWPORT } from '../../../../test/support/solar-system-frames';
import { getDirection, getDistance } from '../../../platform/point.rules';
import { BODIES } from '../bodies.constants';
import { HALLEY_NEXT_PERIHELION_DAY } from '../ephemeris/ephemeris.rules';
import { getPositionAu } from '../ephemeris/position.rules';
import { AU_PER_MAP_UNIT } from './scale.rules';
import { findTappedBody } from './scene-layout.rules';

const PLANET_NAMES = ['Mercury', 'Venus', 'Earth', 'Mars', 'Jupiter', 'Saturn', 'Uranus', 'Neptune'];
/** From the north, with the ecliptic's x axis to the right. */
const TOP_VIEW = { latitude: 90, longitude: -90 };

test('the overview has all 13 bodies on the screen', () => {
  const visibleSprites = layOutFrame().sprites.filter(
    ({ x, y }) => x > 0 && x < VIEWPORT.width && y > VIEWPORT.top && y < VIEWPORT.bottom,
  );

  expect(visibleSprites.map(({ bodyId }) => bodyId).sort()).toEqual(BODIES.map(({ id }) => id).sort());
});

test.each(PLANET_NAMES)('the true scale draws %s at its heliocentric position', (name) => {
  const { x, y, bodyId } = findSprite(layOutFrame({ camera: TOP_VIEW, trueScaleFraction: 1 }), name);
  const [xAu, yAu] = getPositionAu(MODEL.ephemeris, bodyId, TODAY);
  const auPerPoint = AU_PER_MAP_UNIT / VIEWPORT.radius;

  expect((x - VIEWPORT.center.x) * auPerPoint).toBeCloseTo(xAu, 6);
  expect((VIEWPORT.center.y - y) * auPerPoint).toBeCloseTo(yAu, 6);
});

test.each(PLANET_NAMES)('the schematic scale keeps the direction of %s from the Sun', (name) => {
  const schematicSprite = findSprite(layOutFrame(), name);
  const trueSprite = findSprite(layOutFrame({ trueScaleFraction: 1 }), name);

  expect(getDirection(VIEWPORT.center, schematicSprite)).toBeCloseTo(getDirection(VIEWPORT.center, trueSprite), 6);
});

test('the schematic scale keeps the planets in order', () => {
  const layout = layOutFrame({ camera: TOP_VIEW });
  const distances = PLANET_NAMES.map((name) => getDistance(VIEWPORT.center, findSprite(layout, name)));

  expect(distances).toEqual([...distances].sort((first, second) => first - second));
});

test('every asteroid is between Mars and Jupiter', () => {
  const layout = layOutFrame({ camera: TOP_VIEW });
  const distances = layout.asteroids.map((asteroid) => getDistance(VIEWPORT.center, asteroid));

  expect(Math.min(...distances)).toBeGreaterThan(getDistance(VIEWPORT.center, findSprite(layout, 'Mars')));
  expect(Math.max(...distances)).toBeLessThan(getDistance(VIEWPORT.center, findSprite(layout, 'Jupiter')));
});

test.each(PLANET_NAMES)('%s is lit from the Sun', (name) => {
  const layout = layOutFrame({ camera: { longitude: 130, latitude: 25 } });
  const planet = findSprite(layout, name);

  expect(getDirection({ x: 0, y: 0 }, planet.sunDirection)).toBeCloseTo(
    getDirection(planet, findSprite(layout, 'Sun')),
  );
});

test('the true scale draws the Moon about 60 Earth radii from Earth', () => {
  const layout = layOutFrame({ camera: { ...TOP_VIEW, selectedId: 'earth', zoomFactor: 4 }, trueScaleFraction: 1 });
  const earth = findSprite(layout, 'Earth');

  expect(getDistance(earth, findSprite(layout, 'Moon')) / earth.radius).toBeCloseTo(60, -1);
});

test.each([0, 1])('a selected planet shows its major moons at trueScaleFraction %d', (trueScaleFraction) => {
  const { sprites } = layOutFrame({ camera: { selectedId: 'jupiter' }, trueScaleFraction });

  expect(sprites.map(({ name }) => name)).toEqual(expect.arrayContaining(['Io', 'Europa', 'Ganymede', 'Callisto']));
});

test('Halley’s Comet has tails only near the Sun', () => {
  expect(layOutFrame().cometActivity).toBe(0);
  expect(layOutFrame({ day: HALLEY_NEXT_PERIHELION_DAY }).cometActivity).toBe(1);
});

test.each(BODIES)('a tap on $name selects it', ({ id, name }) => {
  const layout = layOutFrame();

  expect(findTappedBody(layout, findSprite(layout, name))).toBe(id);
});

test('a tap that narrowly misses a small body selects it', () => {
  const layout = layOutFrame();
  const { x, y } = findSprite(layout, 'Pluto');

  expect(findTappedBody(layout, { x, y: y + 24 })).toBe('pluto');
});

test('a tap on empty space selects nothing', () => {
  expect(findTappedBody(layOutFrame(), { x: 5, y: 5 })).toBeNull();
});
