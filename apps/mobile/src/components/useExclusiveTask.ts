import { useToast } from '@orbitling/ui';
import { useRef, useState } from 'react';

type ExclusiveTask<Name> = {
  runningTask: Name | null;
  runTask: (name: Name, task: () => Promise<void>) => Promise<void>;
};

/** Runs one task at a time, because the print and share libraries throw on a second call. A failure shows its message. */
export function useExclusiveTask<Name extends string>(failureMessages: Record<Name, string>): ExclusiveTask<Name> {
  const showToast = useToast();
  const isRunningRef = useRef(false);
  const [runningTask, setRunningTask] = useState<Name | null>(null);

  async function runTask(name: Name, task: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setRunningTask(name);
    try {
      await task();
    } catch {
      showToast({ tone: 'error', text: failureMessages[name] });
    } finally {
      isRunningRef.current = false;
      setRunningTask(null);
    }
  }

  return { runningTask, runTask };
}
