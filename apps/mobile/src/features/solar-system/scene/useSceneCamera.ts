import { durationsMs, useIsReducedMotion } from '@orbitling/ui';
import {
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { useAnimateValue } from '../../../components/scene/useAnimateValue';
import type { Ephemeris } from '../ephemeris/position.rules';
import type { BodyId } from '../solar-system.types';
import type { Timeline } from '../useTimeline';
import { frameSelection, getTransitionOrigin, INITIAL_CAMERA, zoomCamera } from './camera.rules';
import { createViewport } from './projection.rules';
import type { CameraState, FrameState, Viewport } from './scene.types';

const SELECTION_TRANSITION_MS = 1100;
const SCALE_TRANSITION_MS = 1800;
const UNMEASURED_VIEWPORT = createViewport(1, 0, 1);

export type SceneCamera = {
  cameraState: SharedValue<CameraState>;
  /** Written by the scene once it is measured. */
  viewport: SharedValue<Viewport>;
  frameState: DerivedValue<FrameState>;
  /** `null` frames the whole Solar System. */
  frameBody: (bodyId: BodyId | null) => void;
  multiplyZoom: (ratio: number) => void;
  morphScale: (isTrueScale: boolean) => void;
};

export function useSceneCamera(ephemeris: Ephemeris, { day, playSeconds }: Timeline): SceneCamera {
  const isReducedMotion = useIsReducedMotion();
  const animateValue = useAnimateValue();
  const cameraState = useSharedValue(INITIAL_CAMERA);
  const viewport = useSharedValue(UNMEASURED_VIEWPORT);
  const transitionFraction = useSharedValue(1);
  const trueScaleFraction = useSharedValue(0);
  const frameState = useDerivedValue(() => ({
    day: day.get(),
    playSeconds: playSeconds.get(),
    trueScaleFraction: trueScaleFraction.get(),
    transitionFraction: transitionFraction.get(),
    camera: cameraState.get(),
    viewport: viewport.get(),
  }));

  function startTransition(target: CameraState, duration: number): void {
    'worklet';
    cameraState.set({ ...target, origin: getTransitionOrigin(ephemeris, frameState.get()) });
    if (isReducedMotion) return;
    transitionFraction.set(0);
    transitionFraction.set(withTiming(1, { duration }));
  }

  function frameBody(bodyId: BodyId | null): void {
    'worklet';
    startTransition(frameSelection(cameraState.get(), bodyId), SELECTION_TRANSITION_MS);
  }

  function multiplyZoom(ratio: number): void {
    'worklet';
    startTransition(zoomCamera(frameState.get(), ratio, viewport.get().center), durationsMs.transition);
  }

  function morphScale(isTrueScale: boolean): void {
    animateValue(trueScaleFraction, isTrueScale ? 1 : 0, { duration: SCALE_TRANSITION_MS });
  }

  return {
    cameraState,
    viewport,
    frameState,
    frameBody: (bodyId) => scheduleOnUI(frameBody, bodyId),
    multiplyZoom: (ratio) => scheduleOnUI(multiplyZoom, ratio),
    morphScale,
  };
}
