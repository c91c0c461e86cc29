import { interpolatePose } from './moon-scene.rules';

const POINT = { latitude: 0, longitude: 0 };
const POSES = [170, -170].map((roll) => ({ facingPoint: POINT, subsolarPoint: POINT, roll }));

test('the Moon turns the short way between two days', () => {
  expect(interpolatePose(POSES, 0.5).roll).toBe(180);
});

test('a position past the last day shows the last day', () => {
  expect(interpolatePose(POSES, 3).roll).toBe(-170);
});
