import { useSyncExternalStore } from 'react';
import { useServices } from '../../platform/useServices';

const POLL_INTERVAL_MS = 100;

function subscribeToPolls(onPoll: () => void): () => void {
  const intervalId = setInterval(onPoll, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Whole seconds, rounded up, until the monotonic clock reaches `deadlineMs`. It renders once per second. */
export function useSecondsLeft(deadlineMs: number): number {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToPolls, () =>
    Math.max(0, Math.ceil((deadlineMs - clock.getMonotonicMs()) / 1000)),
  );
}
