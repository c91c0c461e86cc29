/** Returns a number in [0, 1). */
export type Random = () => number;

export type RandomSource = {
  random: Random;
  /** A unique id that cannot be guessed. */
  createId: () => string;
};
