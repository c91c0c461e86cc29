import { PROBES } from '../probes.repository';
import { getNextZoom, getOverviewCamera, INITIAL_ZOOM, MAX_ZOOM, MIN_ZOOM } from './camera.rules';
import { layOutMap } from './map-layout.rules';
import { createMapModel } from './map-model.rules';
import { getBodyPoint } from './map-projection.rules';
import { getProbePins } from './pins.rules';

const NOW = new Date('2027-01-08T10:00Z');
const MODEL = createMapModel(NOW);
const DISC = { centerX: 0, centerY: 0, radius: 160 };

function layOutOverview(zoom, now = NOW, probes = PROBES) {
  const camera = getOverviewCamera(zoom, getBodyPoint(MODEL.ephemeris, 'earth', now.getTime()));
  const pins = getProbePins(probes, now).map(({ pin }) => pin);
  return layOutMap(MODEL, { camera, disc: DISC, timeMs: now.getTime(), pins });
}

test('the closest zoom is centered on Earth', () => {
  const [earth] = layOutOverview(MIN_ZOOM).bodies;

  expect(Math.hypot(earth.x, earth.y)).toBeLessThan(1);
});

test('the widest zoom holds Voyager 1 until the end of its table', () => {
  const [{ anchor }] = layOutOverview(MAX_ZOOM, new Date('2049-11-01')).pins;

  expect(Math.hypot(anchor.x, anchor.y)).toBeLessThan(DISC.radius);
});

test('the initial zoom shows the pins of the five probes that are leaving the Solar System', () => {
  const { pins } = layOutOverview(INITIAL_ZOOM);

  const visibleIds = PROBES.filter((_, index) => pins[index].isVisible).map(({ id }) => id);

  expect(visibleIds).toEqual(['voyager-1', 'voyager-2', 'pioneer-10', 'pioneer-11', 'new-horizons']);
});

test('a pin that would cover an earlier one is hidden', () => {
  const { pins } = layOutOverview(INITIAL_ZOOM, NOW, [PROBES[0], PROBES[0]]);

  expect(pins.map(({ isVisible }) => isVisible)).toEqual([true, false]);
});

test('a probe past the end of its table has no pin', () => {
  const pinnedIds = getProbePins(PROBES, new Date('2027-05-01')).map(({ probe }) => probe.id);

  expect(pinnedIds).toHaveLength(12);
  expect(pinnedIds).not.toContain('bepicolombo');
});

test('the zoom buttons stop at the ends of the range', () => {
  expect([getNextZoom(MIN_ZOOM, -1), getNextZoom(MAX_ZOOM, 1)]).toEqual([MIN_ZOOM, MAX_ZOOM]);
});
