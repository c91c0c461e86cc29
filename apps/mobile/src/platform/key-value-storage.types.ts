export type KeyValueStorage = {
  getString: (key: string) => string | undefined;
  /** Throws when the value cannot be written, for example on a full disk. */
  setString: (key: string, value: string) => void;
  removeKey: (key: string) => void;
  getKeys: () => string[];
};
