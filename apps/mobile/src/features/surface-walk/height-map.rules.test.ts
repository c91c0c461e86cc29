import { createTerrain } from '../../../test/support/terrain-builder';
import { decodeHeightMap, getGroundHeight } from './height-map.rules';

const { heightMap } = createTerrain((x, z) => x + 10 * z);

test('red is the high byte of a height and green is the low byte', () => {
  const { heights } = decodeHeightMap([2, 8, 99, 255], { cellCount: 1, cellSize: 2, heightStep: 0.5 });

  expect([...heights]).toEqual([260]);
});

test('the height between cells is interpolated', () => {
  expect(getGroundHeight(heightMap, { x: 2.5, z: 1.25 })).toBe(15);
});

test('the map repeats beyond its edges', () => {
  expect(getGroundHeight(heightMap, { x: -61, z: 66 })).toBe(23);
});
