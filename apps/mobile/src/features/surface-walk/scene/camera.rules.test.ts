import { createTerrain } from '../../../../test/support/terrain-builder';
import { START_WALKER } from '../walker.rules';
import { getCamera, getRenderScale, getSpriteBounds } from './camera.rules';

const { heightMap } = createTerrain();
const SIZE = { width: 400, height: 800 };

function getRoverBounds(walkerChanges) {
  const camera = getCamera({ ...START_WALKER, pitch: 0, ...walkerChanges }, heightMap, SIZE);
  const [left, top, side] = getSpriteBounds(camera, heightMap, { x: 0, z: 40, size: 5 });
  return { left, top, side };
}

test('an object looks twice as large from half the distance', () => {
  expect(getRoverBounds({ z: 20 }).side).toBeCloseTo(2 * getRoverBounds({}).side);
});

test('turning right moves an object left', () => {
  expect(getRoverBounds({ heading: 0.2 }).left).toBeLessThan(getRoverBounds({}).left);
});

test('looking up moves an object down', () => {
  expect(getRoverBounds({ pitch: 0.2 }).top).toBeGreaterThan(getRoverBounds({}).top);
});

test('an object behind the walker is off screen', () => {
  const { left, side } = getRoverBounds({ heading: Math.PI });

  expect(left + side).toBeLessThan(0);
});

test('a dense tablet screen shades no more than 650,000 pixels', () => {
  const scale = getRenderScale({ width: 1366, height: 1024 }, 2);

  expect(Math.round(1366 * 1024 * (2 * scale) ** 2)).toBe(650_000);
});
