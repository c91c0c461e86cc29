import type { KeyValueStorage } from '../src/platform/key-value-storage.types';
import type { FakeContext } from './fake-context.types';

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getString: (key) => values.get(key),
    setString: (key, value) => values.set(key, value),
    removeKey: (key) => values.delete(key),
    getKeys: () => [...values.keys()],
  };
}

export function addWriteFailure({ storage, options }: FakeContext): KeyValueStorage {
  return {
    ...storage,
    setString: (key, value) => {
      if (options.getState().storage === 'full') throw new Error(`Failed to set value for key "${key}"`);
      storage.setString(key, value);
    },
  };
}
