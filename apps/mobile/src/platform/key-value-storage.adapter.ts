import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from './key-value-storage.types';

export function createKeyValueStorage(): KeyValueStorage {
  // MMKV's default strategy discards the whole file after a checksum error.
  const mmkv = createMMKV({ id: 'orbitling', recoveryStrategy: 'recover-on-error' });
  return {
    getString: (key) => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    removeKey: (key) => mmkv.remove(key),
    getKeys: () => mmkv.getAllKeys(),
  };
}
