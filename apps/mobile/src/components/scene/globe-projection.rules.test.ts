import { projectSurfacePoint, toGlobeVector, toSurfacePoint } from './globe-projection.rules';

const VIEW = { latitude: 0, longitude: 0, roll: 0, centerX: 200, centerY: 300, radius: 100 };

function toVisiblePoint(x, y) {
  return { x: expect.closeTo(x), y: expect.closeTo(y), isVisible: true };
}

test('the point that faces the viewer is at the center of the disc', () => {
  const sydney = { latitude: -34, longitude: 151 };
  expect(projectSurfacePoint(sydney, { ...VIEW, ...sydney })).toEqual(toVisiblePoint(200, 300));
});

test('east is to the right', () => {
  expect(projectSurfacePoint({ latitude: 0, longitude: 30 }, VIEW)).toEqual(toVisiblePoint(250, 300));
});

test('north is up', () => {
  expect(projectSurfacePoint({ latitude: 30, longitude: 0 }, VIEW)).toEqual(toVisiblePoint(200, 250));
});

test('a roll of 90° turns north to the right', () => {
  expect(projectSurfacePoint({ latitude: 30, longitude: 0 }, { ...VIEW, roll: 90 })).toEqual(toVisiblePoint(250, 300));
});

test('a surface point behind the edge is hidden', () => {
  expect(projectSurfacePoint({ latitude: 0, longitude: 100 }, VIEW).isVisible).toBe(false);
});

test('an orbiting point behind the edge is visible while it is outside the disc', () => {
  expect(projectSurfacePoint({ latitude: 0, longitude: 100 }, VIEW, 1.07).isVisible).toBe(true);
});

test('toSurfacePoint inverts toGlobeVector', () => {
  expect(toSurfacePoint(toGlobeVector({ latitude: -43, longitude: -111 }))).toEqual({
    latitude: expect.closeTo(-43),
    longitude: expect.closeTo(-111),
  });
});
