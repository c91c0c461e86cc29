import { getApparentPosition } from './parallax.rules';

const OBSERVER = { x: -10, y: 100 };

test('the star shifts opposite to the observer', () => {
  expect(getApparentPosition(OBSERVER, { x: 0, y: 50 }, 0)).toEqual({ x: 10, y: 0 });
});

test('a nearer star shifts more', () => {
  expect(getApparentPosition(OBSERVER, { x: 0, y: 80 }, 0).x).toBeGreaterThan(
    getApparentPosition(OBSERVER, { x: 0, y: 50 }, 0).x,
  );
});
