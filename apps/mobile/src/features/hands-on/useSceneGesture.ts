import { useFeedback } from '@orbitling/ui';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '../../platform/point.rules';
import type { SceneTouch } from './hands-on.types';
import { readSceneState, writeSceneState } from './scene-state.store';
import type { HandsOnModel } from './useHandsOn';

/** Passes touches to the scene in drawing units. `scale` is points per drawing unit. */
export function useSceneGesture(model: HandsOnModel, scale: number): PanGesture {
  const { values, onInteractionStart, onInteractionEnd } = model;
  const { onDrag, onRelease } = model.scene;
  const playFeedback = useFeedback();
  const activeTouch = useSharedValue<SceneTouch | null>(null);

  function moveTouch({ x, y }: Point): void {
    'worklet';
    const point = { x: x / scale, y: y / scale };
    const start = activeTouch.get() ?? { startPoint: point, startState: readSceneState(values) };
    const touch = { ...start, point };
    activeTouch.set(touch);
    writeSceneState(values, onDrag(touch));
  }

  // With no minimum distance, the pan activates before the page's scroll view can.
  return Gesture.Pan()
    .minDistance(0)
    .onBegin((event) => {
      moveTouch(event);
      scheduleOnRN(playFeedback, 'select');
      scheduleOnRN(onInteractionStart);
    })
    .onStart(moveTouch)
    .onUpdate(moveTouch)
    .onFinalize(() => {
      const touch = activeTouch.get();
      if (!touch) return;
      activeTouch.set(null);
      if (onRelease) writeSceneState(values, onRelease(readSceneState(values), touch));
      scheduleOnRN(onInteractionEnd);
    });
}
