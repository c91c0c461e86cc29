import { toGlobeVector } from './globe-projection.rules';
import { getBoundingCone, getViewCones, selectInView } from './sky-culling.rules';
import { createFrameView, projectDirection, unprojectPoint } from './sky-projection.rules';

const WIDTH = 400;
const HEIGHT = 800;
/** A grid of 10° over the whole sky. */
const DIRECTIONS = Array.from({ length: 36 * 17 }, (_, index) =>
  toGlobeVector({ longitude: 10 * (index % 36), latitude: 10 * Math.floor(index / 36) - 80 }),
);

function createView(fieldDegrees) {
  const frame = { rightAscension: 80, declination: 20, width: fieldDegrees, rotation: 30 };
  return createFrameView(frame, WIDTH, { x: 180, y: 450 });
}

function isSelected(bounds, view) {
  return selectInView([{ bounds }], getViewCones(view, WIDTH, HEIGHT)).length > 0;
}

function isOnScreen({ x, y }) {
  return x > 0 && x < WIDTH && y > 0 && y < HEIGHT;
}

test.each([20, 70, 200])('a view %d° wide selects exactly the stars on screen', (fieldDegrees) => {
  const view = createView(fieldDegrees);
  expect(DIRECTIONS.filter((axis) => isSelected({ axis, radius: 0 }, view))).toEqual(
    DIRECTIONS.filter((direction) => isOnScreen(projectDirection(direction, view))),
  );
});

test('a group with only one of its stars on screen is selected', () => {
  const view = createView(70);
  const directions = [1, -200, -300].map((x) => unprojectPoint({ x, y: 450 }, view));
  expect(isSelected(getBoundingCone(directions), view)).toBe(true);
});

test('a large cone is selected in a wide view, where the radii add up to more than 180°', () => {
  const view = createView(200);
  expect(isSelected({ axis: unprojectPoint({ x: 1, y: 1 }, view), radius: 2 }, view)).toBe(true);
});
