import { layOutMarkers } from './markers.rules';

const VIEW = { latitude: 0, longitude: 0, roll: 0, centerX: 0, centerY: 0, radius: 100 };

function layOutEquatorMarkers(longitudes, selectedIndex = -1) {
  const markers = longitudes.map((longitude) => ({ latitude: 0, longitude, labelSize: { width: 60, height: 20 } }));
  return layOutMarkers(markers, VIEW, selectedIndex);
}

test('of two labels that would overlap, only the one nearer the center is shown', () => {
  expect(layOutEquatorMarkers([0, 10]).map(({ hasLabel }) => hasLabel)).toEqual([true, false]);
});

test('the label of the selected marker takes precedence', () => {
  expect(layOutEquatorMarkers([0, 10], 1).map(({ hasLabel }) => hasLabel)).toEqual([false, true]);
});
