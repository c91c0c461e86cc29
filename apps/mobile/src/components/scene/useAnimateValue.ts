import { useIsReducedMotion } from '@orbitling/ui';
import { useCallback } from 'react';
import { withTiming, type SharedValue, type WithTimingConfig } from 'react-native-reanimated';

type AnimateValue = (value: SharedValue<number>, target: number, timing: WithTimingConfig) => void;

/** The returned function eases `value` to `target`, or sets it at once when motion is reduced. */
export function useAnimateValue(): AnimateValue {
  const isReducedMotion = useIsReducedMotion();
  return useCallback(
    (value, target, timing) => value.set(isReducedMotion ? target : withTiming(target, timing)),
    [isReducedMotion],
  );
}
