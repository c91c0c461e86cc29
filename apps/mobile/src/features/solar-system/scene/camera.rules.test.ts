import {
  createFrameState,
  expectSamePoint,
  findSprite,
  layOutFrame,
  MODEL,
  TODAY,
  VIEWPORT,
} from '../../../../test/support/solar-system-frames';
import {
  frameSelection,
  getTransitionOrigin,
  getView,
  INITIAL_CAMERA,
  panCamera,
  rotateCamera,
  zoomCamera,
} from './camera.rules';

function startTransition(state, bodyId) {
  const camera = { ...frameSelection(state.camera, bodyId), origin: getTransitionOrigin(MODEL.ephemeris, state) };
  return { ...state, camera, transitionFraction: 0 };
}

test.each([0, 0.5, 1])('the camera follows the selected body at trueScaleFraction %d', (trueScaleFraction) => {
  const layout = layOutFrame({ camera: { selectedId: 'moon' }, day: TODAY + 100, trueScaleFraction });

  expectSamePoint(findSprite(layout, 'Moon'), VIEWPORT.center);
});

test('a pan moves the map with the fingers', () => {
  const { x, y } = findSprite(layOutFrame(), 'Mars');
  const camera = panCamera(createFrameState(), { x: 30, y: -20 });

  expectSamePoint(findSprite(layOutFrame({ camera }), 'Mars'), { x: x + 30, y: y - 20 });
});

test('a pan stops at the edge of the Solar System', () => {
  expect(panCamera(createFrameState(), { x: 1e6, y: 0 }).pan.x).toBeLessThan(2 * VIEWPORT.radius);
});

test('a pinch keeps the body under the fingers in position', () => {
  const saturn = findSprite(layOutFrame(), 'Saturn');
  const camera = zoomCamera(createFrameState(), 3, saturn);

  expectSamePoint(findSprite(layOutFrame({ camera }), 'Saturn'), saturn);
});

test.each([
  [1e-6, 0.6],
  [1e6, 45],
])('a pinch by %d stops at zoom %d', (ratio, expectedZoom) => {
  const camera = zoomCamera(createFrameState(), ratio, VIEWPORT.center);

  expect(getView(MODEL.ephemeris, createFrameState({ camera })).zoom).toBeCloseTo(expectedZoom);
});

test('a downward drag tilts no further than the view from above', () => {
  expect(rotateCamera(INITIAL_CAMERA, { x: 0, y: 1000 }).latitude).toBe(90);
});

test('a transition that interrupts another starts from the current view', () => {
  const midway = { ...startTransition(createFrameState(), 'saturn'), transitionFraction: 0.4 };
  const interrupted = startTransition(midway, 'venus');

  expectSamePoint(findSprite(layOutFrame(interrupted), 'Mars'), findSprite(layOutFrame(midway), 'Mars'));
});

test.each([0, 1])('a transition ends on its body at trueScaleFraction %d', (trueScaleFraction) => {
  const start = startTransition(createFrameState({ camera: { selectedId: 'mercury' }, trueScaleFraction }), 'pluto');

  expectSamePoint(findSprite(layOutFrame({ ...start, transitionFraction: 1 - 1e-9 }), 'Pluto'), VIEWPORT.center);
});

test('a transition between distant planets zooms out on the way', () => {
  const start = startTransition(createFrameState({ camera: { selectedId: 'earth' }, trueScaleFraction: 1 }), 'neptune');

  expect(getView(MODEL.ephemeris, { ...start, transitionFraction: 0.5 }).zoom).toBeLessThan(3);
});
