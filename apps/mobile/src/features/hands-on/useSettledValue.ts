import { useEffect, useRef, useState } from 'react';
import { useAnimatedReaction, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DEBOUNCE_MS = 300;

/** Copies `source` into React state once it stops changing, so that a moving finger causes no commits. */
export function useSettledValue<Value>(source: DerivedValue<Value>, initialValue: Value): Value {
  const [settledValue, setSettledValue] = useState(initialValue);
  const timeout = useRef<ReturnType<typeof setTimeout>>(undefined);

  function scheduleUpdate(value: Value): void {
    clearTimeout(timeout.current);
    timeout.current = setTimeout(() => setSettledValue(value), DEBOUNCE_MS);
  }

  useAnimatedReaction(
    () => source.get(),
    (value, previousValue) => {
      if (value !== previousValue) scheduleOnRN(scheduleUpdate, value);
    },
  );
  useEffect(() => () => clearTimeout(timeout.current), []);
  return settledValue;
}
