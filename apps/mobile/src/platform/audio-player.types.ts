export type AudioPlayer = {
  /** Plays a bundled sound from its start. `source` is the result of `require`. */
  playSound: (source: number) => void;
};
