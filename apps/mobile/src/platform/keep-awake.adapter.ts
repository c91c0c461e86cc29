import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from './keep-awake.types';

export function createKeepAwake(): KeepAwake {
  let lockCount = 0;
  return {
    acquireWakeLock: () => {
      lockCount += 1;
      const tag = `wake-lock-${lockCount}`;
      // Both calls reject on Android while the app has no activity, and then there is no screen to keep on.
      activateKeepAwakeAsync(tag).catch(() => null);
      return () => void deactivateKeepAwake(tag).catch(() => null);
    },
  };
}
