import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { panCamera, rotateCamera, zoomCamera } from './camera.rules';
import type { FrameState } from './scene.types';
import type { SceneCamera } from './useSceneCamera';

/** One finger spins and tilts the map. Two fingers pan and zoom it. */
export function createCameraGesture({ cameraState, frameState }: SceneCamera): ComposedGesture {
  /** `frameState` updates once per frame, but both gestures can change the camera within one. */
  function getLatestState(): FrameState {
    'worklet';
    return { ...frameState.get(), camera: cameraState.get() };
  }

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      const drag = { x: changeX, y: changeY };
      cameraState.set(numberOfPointers > 1 ? panCamera(getLatestState(), drag) : rotateCamera(cameraState.get(), drag));
    });
  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    cameraState.set(zoomCamera(getLatestState(), scaleChange, { x: focalX, y: focalY }));
  });
  return Gesture.Simultaneous(pan, pinch);
}
