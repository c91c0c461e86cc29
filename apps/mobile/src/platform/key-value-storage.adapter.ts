import { createMMKV } from 'react-native-mmkv';
import { backupExclusionModule } from '../../modules/backup-exclusion';
import type { KeyValueStorage } from './key-value-storage.types';

const MMKV_DIRECTORY_NAME = 'mmkv';

export function createKeyValueStorage(): KeyValueStorage {
  // MMKV's default strategy discards the whole file after a checksum error.
  const mmkv = createMMKV({ id: 'orbitling', recoveryStrategy: 'recover-on-error' });
  // Set at every launch, because file operations can reset the attribute.
  void backupExclusionModule?.excludeDirectory(MMKV_DIRECTORY_NAME);
  return {
    getString: (key) => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    removeKey: (key) => mmkv.remove(key),
    getKeys: () => mmkv.getAllKeys(),
  };
}
