/** Indexed by `avatarId`, which is stored: append only. */
export const AVATAR_NAMES = [
  'fox',
  'panda',
  'frog',
  'bear',
  'cat',
  'owl',
  'rabbit',
  'penguin',
  'tiger',
  'koala',
  'robot',
  'alien',
] as const;
