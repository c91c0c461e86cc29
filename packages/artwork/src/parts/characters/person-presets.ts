import { PALETTE } from '../core/palette';

// `Person` props of the characters who appear in several pictures.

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
export const ISAAC_NEWTON = {
  age: 'adult',
  outfit: 'robe',
  hairStyle: 'long',
  hairColor: PALETTE.lightMetal,
  skinTone: 'light',
  clothingColor: '#B5456A',
} as const;
