import { durationsMs, useIsReducedMotion } from '@orbitling/ui';
import { Easing, useDerivedValue, withTiming, type DerivedValue, type SharedValue } from 'react-native-reanimated';

const TIMING = { duration: durationsMs.transition, easing: Easing.out(Easing.quad) };

/** Follows a stepped `value` with a short ease, or at once when motion is reduced. */
export function useSmoothedValue(value: SharedValue<number>): DerivedValue<number> {
  const isReducedMotion = useIsReducedMotion();
  return useDerivedValue(() => (isReducedMotion ? value.get() : withTiming(value.get(), TIMING)));
}
