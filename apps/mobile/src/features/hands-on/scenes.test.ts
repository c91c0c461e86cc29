import fc from 'fast-check';
import { SCENE_LOADERS } from './scenes.loaders';

const FRAME_SECONDS = 0.25;
const MAXIMUM_CAPTION_LENGTH = 30;
const PAINTER_METHODS = ['drawBackground', 'drawSprite', 'drawCircle', 'drawGlow', 'drawPath', 'drawLabel'];

const pointArbitrary = fc.record({ x: fc.integer({ min: -50, max: 450 }), y: fc.integer({ min: -50, max: 490 }) });
const GESTURES = fc.sample(fc.record({ startPoint: pointArbitrary, point: pointArbitrary, frameCount: fc.nat(40) }), {
  seed: 1,
  numRuns: 120,
});

function advanceFrames(scene, startState, frameCount) {
  let state = startState;
  for (let frame = 0; frame < frameCount; frame += 1) {
    state = { ...state, ...scene.onFrame?.(state, FRAME_SECONDS), ...scene.onAmbientFrame?.(state, FRAME_SECONDS) };
  }
  return state;
}

/** The initial state, then the state after each gesture is held, released and left to run. */
function playGestures(scene) {
  const states = [scene.initialState];
  for (const { frameCount, ...points } of GESTURES) {
    const touch = { ...points, startState: states.at(-1) };
    const heldState = advanceFrames(scene, { ...touch.startState, ...scene.onDrag(touch) }, frameCount);
    states.push(advanceFrames(scene, { ...heldState, ...scene.onRelease?.(heldState, touch) }, frameCount));
  }
  return states;
}

describe.each(Object.keys(SCENE_LOADERS))('%s', (handsOnId) => {
  const scene = SCENE_LOADERS[handsOnId]();
  const states = playGestures(scene);
  const captions = states.map(scene.getCaption);
  const painter = Object.fromEntries(PAINTER_METHODS.map((method) => [method, jest.fn()]));
  beforeAll(() => states.forEach((state) => scene.drawScene(painter, state, 'metric')));

  test('touching the scene changes its caption', () => {
    expect(new Set(captions).size).toBeGreaterThan(1);
  });

  test('every caption fits on one line', () => {
    expect(captions.filter(({ length }) => length === 0 || length > MAXIMUM_CAPTION_LENGTH)).toEqual([]);
  });

  test('draws exactly the images that it declares', () => {
    const calls = [...painter.drawBackground.mock.calls, ...painter.drawSprite.mock.calls];
    expect(new Set(calls.map(([asset]) => asset))).toEqual(new Set(scene.assets));
  });

  test('draws with finite numbers only', () => {
    // JSON writes NaN and Infinity as null.
    const calls = PAINTER_METHODS.flatMap((method) => painter[method].mock.calls);
    expect(calls.find((call) => JSON.stringify(call).includes('null'))).toBeUndefined();
  });

  test('has a control that works without a touch in the scene', () => {
    expect(scene.initialState).toHaveProperty([(scene.choice ?? scene.sliders[0]).field]);
  });
});
