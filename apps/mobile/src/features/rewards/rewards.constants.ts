export const RARITY_STAR_COUNTS = { common: 1, rare: 2, legendary: 3 } as const;

/** Width ÷ height. */
export const CARD_ART_ASPECT_RATIO = 5 / 6;
export const CARD_ASPECT_RATIO = 0.7;

/** In the order in which a card turns through them. */
export const CARD_SIDES = ['sealed', 'picture', 'fact'] as const;

export type CardSide = (typeof CARD_SIDES)[number];

export const REVEAL_DURATION_MS = 700;

export const REWARD_SECTIONS = ['cards', 'achievements', 'certificates'] as const;

export type RewardSection = (typeof REWARD_SECTIONS)[number];
