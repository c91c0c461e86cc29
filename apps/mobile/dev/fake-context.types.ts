import type { StoreApi } from 'zustand/vanilla';
import type { Clock } from '../src/platform/clock.types';
import type { KeyValueStorage } from '../src/platform/key-value-storage.types';
import type { NetworkInfo } from '../src/platform/network-info.types';
import type { FakeOptions } from './options';

/** What every fake is created with. Options can change while the app runs, so a fake reads them on each call. */
export type FakeContext = {
  options: StoreApi<FakeOptions>;
  clock: Clock;
  storage: KeyValueStorage;
  networkInfo: NetworkInfo;
};
