import { LONDON } from '../../../test/support/observer-locations';
import { projectDirection } from '../../components/scene/sky-projection.rules';
import { getDotProduct } from '../../platform/vector.rules';
import { STARS } from '../constellations/catalog.rules';
import { getShowerForecast } from './shower-forecast.rules';
import { getUpcomingPeaks } from './shower-peaks.rules';
import { createSkyNight, getShowerView, layOutStars, toDirection } from './shower-sky.rules';
import { createStarLayers, getConstellationSegments } from './shower-stars.rules';

const NOW = new Date('2027-08-10');
const PEAKS = getUpcomingPeaks(NOW);
const PERSEIDS = getShowerForecast(PEAKS[0], NOW, LONDON);
const NIGHT = createSkyNight(PERSEIDS, LONDON.latitude, { width: 400, skyTop: 100, horizonY: 400 });

function projectRadiant(position) {
  return projectDirection(toDirection(PERSEIDS.shower), getShowerView(NIGHT, position, 0));
}

test('the view faces the radiant', () => {
  expect(projectRadiant(3.5).x).toBeCloseTo(200);
});

test('the Perseid radiant climbs through the night', () => {
  expect(projectRadiant(10).y).toBeLessThan(projectRadiant(0).y);
});

test('facing northeast, the celestial pole is on the left', () => {
  expect(projectDirection([0, 0, 1], getShowerView(NIGHT, 6, 0)).x).toBeLessThan(200);
});

test('the layout holds exactly the stars that are on screen and above the horizon', () => {
  const view = getShowerView(NIGHT, 6, 0);
  const stars = STARS.slice(0, 500);
  const expectedPoints = stars
    .filter(({ direction }) => getDotProduct(direction, view.up) > 0)
    .map(({ direction }) => projectDirection(direction, view))
    .filter(({ x, y }) => x >= 0 && x <= 400 && y >= 0);
  const { layers } = layOutStars(createStarLayers(stars), [], view);
  expect(new Set(layers.flatMap(({ points }) => points))).toEqual(new Set(expectedPoints));
});

test('every shower has a constellation to draw', () => {
  const lengths = PEAKS.map(({ shower }) => getConstellationSegments(shower.constellationId).length);
  expect(Math.min(...lengths)).toBeGreaterThan(0);
});
