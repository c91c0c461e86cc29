import { createStore } from 'zustand/vanilla';
import { createFakeClock } from '../../dev/clock.fake';
import { createFakeFeed } from '../../dev/feed.fake';
import { createMemoryStorage } from '../../dev/key-value-storage.fake';
import { createFakeNetworkInfo } from '../../dev/network-info.fake';
import { optionsSchema } from '../../dev/options';
import { RecordStore } from '../../src/platform/records/record.store';

/** The context of `refreshFeed`, on the fake providers and without the app. */
export function createFeedContext(initialOptions = {}, now = '2027-01-08T10:00Z') {
  const options = createStore(() => optionsSchema.parse(initialOptions));
  const storage = createMemoryStorage();
  const context = {
    options,
    storage,
    clock: createFakeClock(new Date(now)),
    networkInfo: createFakeNetworkInfo(options),
  };
  return { ...context, feed: createFakeFeed(context), records: new RecordStore(storage) };
}
