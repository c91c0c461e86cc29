import type { KeepAwake } from '../src/platform/keep-awake.types';

export type FakeKeepAwake = KeepAwake & { isScreenAwake: () => boolean };

export function createFakeKeepAwake(): FakeKeepAwake {
  let lockCount = 0;
  return {
    isScreenAwake: () => lockCount > 0,
    acquireWakeLock: () => {
      lockCount += 1;
      return () => {
        lockCount -= 1;
      };
    },
  };
}
