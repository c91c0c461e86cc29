import { useFeedback } from '@orbitling/ui';
import { useCallback } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useSceneFrame } from '../../components/scene/useSceneFrame';
import { getKeyboardInput } from './controls.rules';
import type { Terrain, Walker, WalkInput } from './surface-walk.types';
import { advanceWalker, combineInputs, IDLE_INPUT, isAirborne, START_WALKER } from './walker.rules';

export type WalkerValues = {
  walker: SharedValue<Walker>;
  padInput: SharedValue<WalkInput>;
  pressedKeys: SharedValue<string[]>;
};

/** Moves the walker on the UI thread, from the pad and the keyboard together. */
export function useWalker(terrain: Terrain, isRunning: boolean): WalkerValues {
  const playFeedback = useFeedback();
  const walker = useSharedValue(START_WALKER);
  const padInput = useSharedValue(IDLE_INPUT);
  const pressedKeys = useSharedValue<string[]>([]);

  const advanceFrame = useCallback(
    (elapsedSeconds: number) => {
      'worklet';
      const current = walker.get();
      const input = combineInputs(padInput.get(), getKeyboardInput(pressedKeys.get()));
      const next = advanceWalker(current, input, terrain, elapsedSeconds);
      if (next !== current) walker.set(next);
      if (isAirborne(current) && !isAirborne(next)) scheduleOnRN(playFeedback, 'impact');
    },
    [padInput, playFeedback, pressedKeys, terrain, walker],
  );
  useSceneFrame(advanceFrame, isRunning);

  return { walker, padInput, pressedKeys };
}
