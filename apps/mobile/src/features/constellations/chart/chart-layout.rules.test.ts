import { unwrapDegrees } from '../../../platform/angle.rules';
import { getDistance } from '../../../platform/point.rules';
import { searchCities } from '../../observer-location/cities.rules';
import { CONSTELLATIONS, getConstellation } from '../catalog.rules';
import { createNight } from '../night.rules';
import { findTarget, getSighting } from '../sighting.rules';
import { getDragTurn, getInitialCamera, getTargetScale } from './camera.rules';
import { layOutChart } from './chart-layout.rules';
import { createChartModel } from './chart-model.rules';
import { MINIMUM_SCALE } from './chart.constants';
import { findTappedTargetId } from './hit-test.rules';

const SIZE = 600;
const MODEL = createChartModel(CONSTELLATIONS);

function createScene(cityName) {
  const night = createNight(new Date('2027-01-15T08:00Z'), searchCities(cityName)[0]);
  return { model: MODEL, night, width: SIZE, height: SIZE, topInset: 0, labelScale: 1, textWidths: {} };
}

const LONDON = createScene('London');
const SYDNEY = createScene('Sydney');

function aimCamera({ night }, targetId) {
  const target = findTarget(night, targetId);
  return { ...getSighting(target, night, night.defaultMinute), scale: getTargetScale(target, SIZE) };
}

function layOutTarget(scene, targetId) {
  return layOutChart(scene, aimCamera(scene, targetId));
}

function getLabel({ labels }, text) {
  return labels.find((label) => label.text === text);
}

function countLinesOnScreen({ patterns }, constellationId) {
  const { linePoints } = patterns.find(({ id }) => id === constellationId);
  return linePoints.filter(({ x, y }) => x > 0 && x < SIZE && y > 0 && y < SIZE).length / 2;
}

describe('orientation', () => {
  test('east is on the left when facing south', () => {
    const layout = layOutChart(LONDON, getInitialCamera(LONDON.night, SIZE));
    expect(getLabel(layout, 'SE').x).toBeLessThan(getLabel(layout, 'S').x);
  });

  test('Betelgeuse is above and left of Rigel in London', () => {
    const layout = layOutTarget(LONDON, 'orion');
    expect(getLabel(layout, 'Betelgeuse').x).toBeLessThan(getLabel(layout, 'Rigel').x);
    expect(getLabel(layout, 'Betelgeuse').y).toBeLessThan(getLabel(layout, 'Rigel').y);
  });

  test('Betelgeuse is below and right of Rigel in Sydney', () => {
    const layout = layOutTarget(SYDNEY, 'orion');
    expect(getLabel(layout, 'Betelgeuse').x).toBeGreaterThan(getLabel(layout, 'Rigel').x);
    expect(getLabel(layout, 'Betelgeuse').y).toBeGreaterThan(getLabel(layout, 'Rigel').y);
  });

  test.each([
    ['right', 'London', LONDON],
    ['left', 'Sydney', SYDNEY],
  ])('the first-quarter Moon is lit on the %s in %s', (expectedSide, _, scene) => {
    const moon = layOutTarget(scene, 'moon').bodies.find(({ body }) => body.id === 'moon');
    expect(Math.abs(moon.sunAngle) < 90 ? 'right' : 'left').toBe(expectedSide);
  });
});

describe('lines', () => {
  test.each([
    ['pegasus', 'crosses 0 h'],
    ['pisces', 'crosses 0 h'],
    ['andromeda', 'crosses 0 h'],
    ['tucana', 'crosses 0 h'],
    ['ursa-minor', 'reaches the north pole'],
    ['draco', 'winds around the north pole'],
    ['octans', 'surrounds the south pole'],
    ['hydra', 'is the longest'],
  ])('%s, which %s, is drawn whole', (constellationId) => {
    expect(countLinesOnScreen(layOutTarget(LONDON, constellationId), constellationId)).toBe(
      getConstellation(constellationId).lines.length,
    );
  });

  test('no line from behind the observer crosses the chart', () => {
    const { azimuth, altitude, minute } = aimCamera(LONDON, 'hydra');
    const { patterns } = layOutChart(
      { ...LONDON, width: 1200 },
      { azimuth: azimuth + 180, altitude: -altitude, minute, scale: MINIMUM_SCALE },
    );
    const distances = patterns.flatMap(({ linePoints }) => linePoints.map(({ x, y }) => Math.hypot(x, y)));
    expect(Math.max(...distances)).toBeLessThan(2500);
  });
});

describe('labels', () => {
  test('the name of a fainter star appears on zooming in', () => {
    const camera = aimCamera(LONDON, 'orion');
    expect(getLabel(layOutChart(LONDON, { ...camera, scale: MINIMUM_SCALE }), 'Saiph')).toBeUndefined();
    expect(getLabel(layOutChart(LONDON, camera), 'Saiph')).toBeDefined();
  });

  test('the selected constellation is not covered by its name', () => {
    expect(getLabel(layOutTarget({ ...LONDON, selectedId: 'orion' }, 'orion'), 'Orion')).toBeUndefined();
  });

  test('a star behind the ground is named only when the view looks through it', () => {
    const camera = getInitialCamera(LONDON.night, SIZE);
    expect(getLabel(layOutChart(LONDON, camera), 'Canopus')).toBeUndefined();
    expect(getLabel(layOutChart(LONDON, { ...camera, altitude: 0 }), 'Canopus')).toBeDefined();
  });

  test('of two overlapping labels only the first is shown', () => {
    const label = MODEL.labels.find(({ text }) => text === 'Orion');
    const model = { ...MODEL, labels: [label, { ...label, text: 'Covered' }] };
    expect(layOutTarget({ ...LONDON, model }, 'orion').labels.map(({ text }) => text)).toEqual(['Orion']);
  });
});

describe('camera', () => {
  test('the sky follows a drag', () => {
    const camera = aimCamera(LONDON, 'jupiter');
    const turn = getDragTurn({ x: 20, y: -10 }, camera.altitude, camera.scale);
    const { bodies } = layOutChart(LONDON, {
      ...camera,
      azimuth: camera.azimuth + turn.azimuth,
      altitude: camera.altitude + turn.altitude,
    });
    const jupiter = bodies.find(({ body }) => body.id === 'jupiter');
    expect(getDistance(jupiter, { x: SIZE / 2 + 20, y: SIZE / 2 - 10 })).toBeLessThan(1);
  });

  test('a turn across north takes the short way', () => {
    expect(unwrapDegrees(10, 350)).toBe(370);
  });
});

describe('taps', () => {
  test('a tap near a star selects its constellation', () => {
    const layout = layOutTarget(LONDON, 'orion');
    expect(findTappedTargetId(layout, getLabel(layout, 'Betelgeuse'))).toBe('orion');
  });

  test('a tap on a planet selects it and not the constellation behind it', () => {
    expect(findTappedTargetId(layOutTarget(LONDON, 'jupiter'), { x: SIZE / 2, y: SIZE / 2 })).toBe('jupiter');
  });
});
