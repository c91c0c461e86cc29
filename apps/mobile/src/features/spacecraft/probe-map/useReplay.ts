import { useCallback, useState } from 'react';
import { useDerivedValue, useSharedValue, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useSceneFrame } from '../../../components/scene/useSceneFrame';
import { clampValue } from '../../../platform/interpolation.rules';

const SAMPLES_PER_SECOND = 20;
const MIN_DURATION_SECONDS = 14;
const MAX_DURATION_SECONDS = 45;

export type Replay = {
  /** A whole sample index, which the scrubber writes. */
  index: SharedValue<number>;
  /** `index`, plus the progress toward the next sample while playing. */
  position: DerivedValue<number>;
  /** `index` when the replay last stopped. */
  settledIndex: number;
  isPlaying: boolean;
  onPlay: () => void;
  onPause: () => void;
  /** Pauses at `index`. */
  onSeek: (index: number) => void;
};

/** Playing from `initialIndex` or from the last sample starts again at the launch. */
export function useReplay(sampleCount: number, initialIndex: number): Replay {
  const index = useSharedValue(0);
  const fraction = useSharedValue(0);
  const position = useDerivedValue(() => index.get() + fraction.get());
  const [settledIndex, setSettledIndex] = useState(0);
  const [isPlaying, setIsPlaying] = useState(false);
  const lastIndex = sampleCount - 1;
  const durationSeconds = clampValue(sampleCount / SAMPLES_PER_SECOND, MIN_DURATION_SECONDS, MAX_DURATION_SECONDS);

  const settleAt = useCallback(
    (finalIndex: number) => {
      fraction.set(0);
      setSettledIndex(finalIndex);
      setIsPlaying(false);
    },
    [fraction],
  );

  const advanceReplay = useCallback(
    (elapsedSeconds: number) => {
      'worklet';
      const step = (lastIndex * elapsedSeconds) / durationSeconds;
      const nextPosition = Math.min(index.get() + fraction.get() + step, lastIndex);
      index.set(Math.floor(nextPosition));
      fraction.set(nextPosition % 1);
      if (nextPosition === lastIndex) scheduleOnRN(settleAt, lastIndex);
    },
    [durationSeconds, fraction, index, lastIndex, settleAt],
  );
  useSceneFrame(advanceReplay, isPlaying);

  return {
    index,
    position,
    settledIndex,
    isPlaying,
    onPlay: () => {
      if (settledIndex === initialIndex || settledIndex === lastIndex) index.set(0);
      setIsPlaying(true);
    },
    onPause: () => settleAt(index.get()),
    onSeek: (nextIndex) => {
      index.set(nextIndex);
      settleAt(nextIndex);
    },
  };
}
