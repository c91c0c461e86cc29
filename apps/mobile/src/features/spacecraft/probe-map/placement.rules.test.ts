import { placeBadge, placeFixedBadge, placeLabel } from './placement.rules';

const BOUNDS = { x: 0, y: 0, width: 400, height: 400 };
const SUN = { x: 0, y: 0 };

function createArea(occupiedBoxes = []) {
  return { bounds: BOUNDS, occupiedBoxes, labelScale: 1 };
}

test('a badge prefers the side away from the Sun', () => {
  expect(placeBadge(createArea(), 'Juno', { x: -50, y: 0 }, SUN).x).toBeLessThan(-50);
});

test('a badge at the edge of the bounds turns inward', () => {
  expect(placeBadge(createArea(), 'Juno', { x: 190, y: 0 }, SUN).x).toBeLessThan(190);
});

test('a badge without a free position is not placed', () => {
  expect(placeBadge(createArea([BOUNDS]), 'Juno', { x: 50, y: 0 }, SUN)).toBeNull();
});

test('a label skips the position of an earlier label', () => {
  const area = createArea();
  const centers = [30, -30].map((y) => ({ x: 0, y }));
  placeLabel(area, 'Earth', centers);

  expect(placeLabel(area, 'Moon', centers)).toMatchObject(centers[1]);
});

test('a label that the bounds would clip is not placed', () => {
  expect(placeLabel(createArea(), 'Mars', [{ x: -190, y: 0 }])).toBeNull();
});

test('an enlarged label needs more room', () => {
  const centers = [{ x: -170, y: 0 }];

  expect(placeLabel(createArea(), 'Mars', centers)).toMatchObject(centers[0]);
  expect(placeLabel({ ...createArea(), labelScale: 2 }, 'Mars', centers)).toBeNull();
});

test("a stop's title moves below a badge at the top of the bounds", () => {
  expect(placeFixedBadge(createArea(), 'Today', { x: 0, y: -180 }).label.y).toBeGreaterThan(-180);
});
