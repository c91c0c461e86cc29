import { getDistance } from '../../../platform/point.rules';
import { PROBES } from '../probes.repository';
import { getTrajectory } from '../probes.rules';
import { createJourney, findNearbyStop, getJourneyFrame } from './journey.rules';
import { createMapModel } from './map-model.rules';
import { getBodyPoint } from './map-projection.rules';

const NOW = new Date('2027-01-08T10:00Z');
const { ephemeris, bodies } = createMapModel(NOW);
const JOURNEYS = PROBES.map((probe) => createJourney(probe, NOW));
const PLANET_FLYBYS = JOURNEYS.flatMap((journey) =>
  journey.stops.flatMap((stop) => {
    const body = bodies.find(({ id }) => stop.title.toLowerCase().endsWith(`${id} flyby`));
    return body ? [{ journey, stop, body }] : [];
  }),
);

function getJourney(probeId) {
  return JOURNEYS.find(({ probe }) => probe.id === probeId);
}

test('every journey opens at the current time', () => {
  for (const { samples, initialIndex } of JOURNEYS) expect(samples[initialIndex].timeMs).toBe(NOW.getTime());
});

test('at each planet flyby the probe is drawn at the planet', () => {
  const relativeDistances = PLANET_FLYBYS.map(({ journey, stop, body }) => {
    const frame = getJourneyFrame(journey, stop.index, ephemeris);
    return getDistance(frame, getBodyPoint(ephemeris, body.id, frame.timeMs)) / frame.camera.radius;
  });

  expect(relativeDistances.length).toBeGreaterThan(25);
  expect(Math.max(...relativeDistances)).toBeLessThan(0.01);
});

test('the camera keeps the probe in view throughout a journey', () => {
  for (const { x, y, camera } of getJourney('voyager-2').samples) {
    expect(Math.max(Math.abs(x - camera.x), Math.abs(y - camera.y))).toBeLessThan(camera.radius);
  }
});

test('past the end of its table, a journey ends with the table', () => {
  const { samples, stops } = createJourney(getJourney('psyche').probe, new Date('2031-01-01'));

  expect(samples.at(-1).timeMs).toBe(getTrajectory('psyche').endMs);
  expect(stops.at(-1).title).toBe('End of the known path');
});

test('a planned milestone stays a plan after its date has passed', () => {
  const { stops } = createJourney(getJourney('lucy').probe, new Date('2028-01-01'));

  expect(stops.find(({ title }) => title === 'Eurybates flyby').detail).toBe('Planned for August 2027');
});

test('a stop is named only while the replay is near it', () => {
  const journey = getJourney('new-horizons');
  const { index } = journey.stops[1];

  expect(findNearbyStop(journey, index + 1).title).toBe('Jupiter flyby');
  expect(findNearbyStop(journey, index / 2)).toBeNull();
});
