import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useIsReducedMotion } from './useUiPreferences';

/** Swings between 0 and 1 once per `periodMs`. Rests at 0 under reduced motion. */
export function useOscillation(periodMs: number): SharedValue<number> {
  const isReducedMotion = useIsReducedMotion();
  const value = useSharedValue(0);
  useEffect(() => {
    value.set(0);
    if (isReducedMotion) return;
    value.set(withRepeat(withTiming(1, { duration: periodMs / 2, easing: Easing.inOut(Easing.sin) }), -1, true));
    return () => cancelAnimation(value);
  }, [isReducedMotion, periodMs, value]);
  return value;
}
