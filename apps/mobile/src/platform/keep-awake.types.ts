export type KeepAwake = {
  /** The screen stays on until the returned function is called. */
  acquireWakeLock: () => () => void;
};
