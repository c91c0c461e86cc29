import { createStationResponse } from '../../../../dev/feeds/station.response';
import { getGroundPoint, getGroundTrack, getStationOrbit, projectTrack } from './orbit.rules';

const ANTIMERIDIAN_FIXES = {
  previous: { latitude: 30, longitude: 179.8, timestamp: 1000 },
  latest: { latitude: 30.18, longitude: -179.9, timestamp: 1005 },
};
const VIEW = { latitude: 30, longitude: 180, roll: 0, centerX: 0, centerY: 0, radius: 100 };

function createFix(seconds) {
  return createStationResponse({ now: new Date(seconds * 1000), options: {} });
}

test('a track from longitude 179.8 to −179.9 takes the short way', () => {
  const midpoint = getGroundPoint(getStationOrbit(ANTIMERIDIAN_FIXES), -2.5);

  expect(midpoint.longitude).toBeCloseTo(179.95, 2);
});

test('a track across longitude 180 is drawn without a jump', () => {
  const points = projectTrack(getGroundTrack(getStationOrbit(ANTIMERIDIAN_FIXES), -45), VIEW);

  expect(Math.hypot(points[1].x - points[0].x, points[1].y - points[0].y)).toBeLessThan(6);
});

test('a track behind Earth is not drawn', () => {
  const track = getGroundTrack(getStationOrbit(ANTIMERIDIAN_FIXES), -300);

  expect(projectTrack(track, { ...VIEW, latitude: -30, longitude: 0 })).toEqual([]);
});

test.each([-1800, 3, 1800])('two fixes 5 s apart give the position at an offset of %d s', (offsetSeconds) => {
  const orbit = getStationOrbit({ previous: createFix(10_000), latest: createFix(10_005) });
  const expected = createFix(10_005 + offsetSeconds);

  const { latitude, longitude } = getGroundPoint(orbit, offsetSeconds);

  expect(latitude).toBeCloseTo(expected.latitude, 2);
  expect(longitude).toBeCloseTo(expected.longitude, 2);
});

test.each([
  ['no previous fix', null],
  ['a previous fix from an hour ago', createFix(6400)],
  ['a previous fix with the same timestamp', createFix(10_000)],
  ['a previous fix at the same position', { ...createFix(10_000), timestamp: 9995 }],
])('%s gives no orbit', (_, previous) => {
  expect(getStationOrbit({ previous, latest: createFix(10_000) })).toBeNull();
});
