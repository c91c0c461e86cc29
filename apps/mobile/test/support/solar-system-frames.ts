import { createEphemeris } from '../../src/features/solar-system/ephemeris/ephemeris.rules';
import { INITIAL_CAMERA } from '../../src/features/solar-system/scene/camera.rules';
import { createViewport } from '../../src/features/solar-system/scene/projection.rules';
import { layOutScene } from '../../src/features/solar-system/scene/scene-layout.rules';
import { createSceneModel } from '../../src/features/solar-system/scene/scene-model.rules';
import { toDay } from '../../src/features/solar-system/timeline.rules';

export const TODAY = toDay(new Date('2027-01-08T10:00Z'));
export const MODEL = createSceneModel(createEphemeris(), TODAY);
export const VIEWPORT = createViewport(400, 100, 500);

export function createFrameState({ camera, ...overrides } = {}) {
  return {
    day: TODAY,
    playSeconds: 0,
    trueScaleFraction: 0,
    transitionFraction: 1,
    camera: { ...INITIAL_CAMERA, ...camera },
    viewport: VIEWPORT,
    ...overrides,
  };
}

export function layOutFrame(overrides) {
  return layOutScene(MODEL, createFrameState(overrides));
}

export function findSprite(layout, name) {
  return layout.sprites.find((sprite) => sprite.name === name);
}

export function expectSamePoint(actual, expected) {
  expect(actual).toMatchObject({ x: expect.closeTo(expected.x), y: expect.closeTo(expected.y) });
}
