import { PALETTE } from '../../../parts/core/palette';

/** `Person` props of the children who appear throughout the first two courses. */
export const AMARA = {
  skinTone: 'dark',
  hairStyle: 'puffs',
  hairColor: '#4A2838',
  clothingColor: PALETTE.gold,
  accessoryColor: PALETTE.pink,
} as const;
export const LUCAS = { skinTone: 'brown', hairStyle: 'curly', clothingColor: PALETTE.coral } as const;
export const HANA = { skinTone: 'light', hairStyle: 'bob', hairColor: '#43305C', clothingColor: PALETTE.pink } as const;
export const FINN = {
  skinTone: 'light',
  hairStyle: 'spiky',
  hairColor: '#E0742F',
  clothingColor: PALETTE.violet,
} as const;
