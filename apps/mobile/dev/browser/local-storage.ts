import type { KeyValueStorage } from '../../src/platform/key-value-storage.types';

/** Tabs with different `device` names share nothing, like two phones. */
export function createLocalStorage(device: string): KeyValueStorage {
  const prefix = `${device}:`;
  return {
    getString: (key) => localStorage.getItem(prefix + key) ?? undefined,
    setString: (key, value) => localStorage.setItem(prefix + key, value),
    removeKey: (key) => localStorage.removeItem(prefix + key),
    getKeys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
