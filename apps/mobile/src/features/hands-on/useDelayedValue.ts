import { useEffect, useRef, useState } from 'react';
import { useAnimatedReaction, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DELAY_MS = 300;

/**
 * Copies `source` into React state without a commit on every frame: with `debounce` once it stops changing, and with
 * `throttle` at most once in `DELAY_MS`.
 */
export function useDelayedValue<Value>(
  source: DerivedValue<Value>,
  initialValue: Value,
  mode: 'debounce' | 'throttle',
): Value {
  const [delayedValue, setDelayedValue] = useState(initialValue);
  const latestValue = useRef(initialValue);
  const timeout = useRef<ReturnType<typeof setTimeout>>(undefined);

  function applyUpdate(): void {
    timeout.current = undefined;
    setDelayedValue(latestValue.current);
  }

  function scheduleUpdate(value: Value): void {
    latestValue.current = value;
    if (mode === 'throttle' && timeout.current !== undefined) return;
    clearTimeout(timeout.current);
    timeout.current = setTimeout(applyUpdate, DELAY_MS);
  }

  useAnimatedReaction(
    () => source.get(),
    (value, previousValue) => {
      if (value !== previousValue) scheduleOnRN(scheduleUpdate, value);
    },
  );
  useEffect(() => () => clearTimeout(timeout.current), []);
  return delayedValue;
}
