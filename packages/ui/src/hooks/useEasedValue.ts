import { useEffect } from 'react';
import { Easing, ReduceMotion, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { durationsMs } from '../tokens/metrics';

type EasingOptions = { initialValue?: number; durationMs?: number };

/** A shared value that eases toward `target` whenever it changes. The caller decides what reduced motion means. */
export function useEasedValue(target: number, options: EasingOptions = {}): SharedValue<number> {
  const { initialValue = target, durationMs = durationsMs.transition } = options;
  const value = useSharedValue(initialValue);
  useEffect(() => {
    value.set(
      withTiming(target, { duration: durationMs, easing: Easing.out(Easing.cubic), reduceMotion: ReduceMotion.Never }),
    );
  }, [durationMs, target, value]);
  return value;
}
