import { useCallback, useEffect } from 'react';
import { useFrameCallback, type FrameInfo } from 'react-native-reanimated';
import { useIsScreenActive } from '../../platform/useIsScreenActive';

/** A longer gap is a stall, and a scene should not jump across it. */
const MAX_FRAME_MS = 250;

/**
 * Calls the worklet `onFrame` on the UI thread once per frame, while `isRunning`, the screen is focused and the app is
 * in the foreground.
 */
export function useSceneFrame(onFrame: (elapsedSeconds: number) => void, isRunning: boolean): void {
  const isActive = useIsScreenActive() && isRunning;
  const runFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      onFrame(Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_MS) / 1000);
    },
    [onFrame],
  );
  const frameCallback = useFrameCallback(runFrame, false);
  useEffect(() => frameCallback.setActive(isActive), [frameCallback, isActive]);
}
