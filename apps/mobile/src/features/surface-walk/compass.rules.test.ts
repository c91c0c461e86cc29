import { createTerrain } from '../../../test/support/terrain-builder';
import { findReachedObject, takeGuidedStep } from './compass.rules';
import { START_WALKER } from './walker.rules';

const ROVER = { id: 'rover', x: 40, z: 0, size: 5 };

test('a guided step faces the target and moves toward it', () => {
  const walker = takeGuidedStep(START_WALKER, ROVER, createTerrain());

  expect(walker).toMatchObject({ heading: Math.PI / 2, x: 12 });
});

test('a guided step crosses a lake', () => {
  const terrain = createTerrain((x) => (x > 5 && x < 20 ? 0 : 10), { liquidLevel: 8 });

  expect(takeGuidedStep(START_WALKER, ROVER, terrain).x).toBe(20);
});

test.each([
  [34, ROVER],
  [32, undefined],
])('an object is reached only from nearby (x = %i)', (x, expected) => {
  expect(findReachedObject({ x, z: 0 }, [ROVER])).toBe(expected);
});
