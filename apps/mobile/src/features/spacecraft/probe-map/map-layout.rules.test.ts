import { areBoxesOverlapping } from '../../../components/scene/box.rules';
import { PROBES } from '../probes.repository';
import { getNextZoom, getOverviewCamera, INITIAL_ZOOM, MAX_ZOOM, MIN_ZOOM } from './camera.rules';
import { createJourney, getJourneyFrame } from './journey.rules';
import { layOutMap } from './map-layout.rules';
import { createMapModel } from './map-model.rules';
import { getBodyPoint } from './map-projection.rules';
import { getProbePins } from './pins.rules';
import { BADGE_RADIUS, getSquareBox } from './placement.rules';

const NOW = new Date('2027-01-08T10:00Z');
const MODEL = createMapModel(NOW);
const VIEWPORT = {
  bounds: { x: 0, y: 0, width: 380, height: 340 },
  radius: 160,
  scaleBar: { x: -120, y: -145, width: 108, height: 32 },
  labelScale: 1,
};
const INNER_PLANETS_ZOOM = -5.6;

function layOutOverview(zoom, now = NOW) {
  const camera = getOverviewCamera(zoom, getBodyPoint(MODEL.ephemeris, 'earth', now.getTime()));
  const pins = getProbePins(PROBES, now).map(({ pin }) => pin);
  return layOutMap(MODEL, { camera, viewport: VIEWPORT, timeMs: now.getTime(), pins });
}

test('the closest zoom is centered on Earth', () => {
  const [earth] = layOutOverview(MAX_ZOOM).bodies;

  expect(Math.hypot(earth.x, earth.y)).toBeLessThan(1);
});

test('the widest zoom holds Voyager 1 until the end of its table', () => {
  const [{ anchor }] = layOutOverview(MIN_ZOOM, new Date('2049-11-01')).pins;

  expect(Math.hypot(anchor.x, anchor.y)).toBeLessThan(VIEWPORT.radius);
});

test('the initial zoom shows the pins of the five probes that are leaving the Solar System', () => {
  const { pins } = layOutOverview(INITIAL_ZOOM);

  const visibleIds = PROBES.filter((_, index) => pins[index].isVisible).map(({ id }) => id);

  expect(visibleIds).toEqual(['voyager-1', 'voyager-2', 'pioneer-10', 'pioneer-11', 'new-horizons']);
});

test.each(['2027-01-08', '2027-07-01', '2028-03-01'])('on %s no badge covers the Sun or a planet', (date) => {
  const { sun, bodies, pins } = layOutOverview(INNER_PLANETS_ZOOM, new Date(date));
  const badges = pins.filter(({ isVisible }) => isVisible).map((pin) => getSquareBox(pin, 2 * BADGE_RADIUS));

  const coveredBodies = [getSquareBox(sun, sun.size), ...bodies].filter((body) =>
    badges.some((badge) => areBoxesOverlapping(badge, body)),
  );

  expect(badges.length).toBeGreaterThan(1);
  expect(coveredBodies).toEqual([]);
});

test("the selected probe's badge covers no planet at a stop of its journey", () => {
  const journey = createJourney(
    PROBES.find(({ id }) => id === 'voyager-2'),
    NOW,
  );

  const coveredBodies = journey.stops.flatMap(({ index, title }) => {
    const { x, y, camera, timeMs } = getJourneyFrame(journey, index, MODEL.ephemeris);
    const journeyPin = { x, y, name: title, isMoving: false };
    const layout = layOutMap(MODEL, { camera, viewport: VIEWPORT, timeMs, pins: [], journeyPin });
    const badge = getSquareBox(layout.journeyPin, 2 * BADGE_RADIUS);
    return layout.bodies.filter((body) => body.isVisible && areBoxesOverlapping(badge, body));
  });

  expect(coveredBodies).toEqual([]);
});

test('a probe past the end of its table has no pin', () => {
  const pinnedIds = getProbePins(PROBES, new Date('2027-05-01')).map(({ probe }) => probe.id);

  expect(pinnedIds).toHaveLength(12);
  expect(pinnedIds).not.toContain('bepicolombo');
});

test('the zoom buttons stop at the ends of the range', () => {
  expect([getNextZoom(MIN_ZOOM, -1), getNextZoom(MAX_ZOOM, 1)]).toEqual([MIN_ZOOM, MAX_ZOOM]);
});
