import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { toLocalDate, type LocalDate } from './local-date.rules';
import { useServices } from './useServices';

const MINUTE_MS = 60_000;

/** Re-evaluates `selectValue` at each multiple of `intervalMs` and on return to the foreground. */
function useClockValue<Value>(intervalMs: number, selectValue: (now: Date) => Value): Value {
  const { clock } = useServices();
  const subscribeToTicks = useCallback(
    (onTick: () => void) => {
      let timeoutId: ReturnType<typeof setTimeout>;
      function runTick(): void {
        clearTimeout(timeoutId);
        timeoutId = setTimeout(runTick, intervalMs - (clock.getNow().getTime() % intervalMs));
        onTick();
      }
      runTick();
      const subscription = AppState.addEventListener('change', runTick);
      return () => {
        clearTimeout(timeoutId);
        subscription.remove();
      };
    },
    [clock, intervalMs],
  );
  return useSyncExternalStore(subscribeToTicks, () => selectValue(clock.getNow()));
}

/** The current time, rounded down to `intervalMs`. */
export function useNow(intervalMs: number = MINUTE_MS): Date {
  const timeMs = useClockValue(intervalMs, (now) => now.getTime() - (now.getTime() % intervalMs));
  return useMemo(() => new Date(timeMs), [timeMs]);
}

/** Changes at local midnight. */
export function useToday(): LocalDate {
  return useClockValue(MINUTE_MS, toLocalDate);
}
