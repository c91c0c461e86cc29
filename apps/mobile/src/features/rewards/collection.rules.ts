import { ACHIEVEMENTS, STAR_CARDS, type Achievement, type StarCard } from '@orbitling/content';
import { getConditionValue } from '../progress/achievements.rules';
import type { Progress } from '../progress/progress.types';
import { RARITY_STAR_COUNTS } from './rewards.constants';

/** `earnedAt` is an ISO instant, or null while the item is missing. */
export type CardItem = { kind: 'card'; id: string; card: StarCard; earnedAt: string | null };

export type AchievementItem = {
  kind: 'achievement';
  id: string;
  achievement: Achievement;
  earnedAt: string | null;
  /** 0 to `achievement.target`. */
  value: number;
};

export type CollectionItem = CardItem | AchievementItem;

/** Newest first, with missing items last. */
function compareEarnedTimes(first: CollectionItem, second: CollectionItem): number {
  const getTimeMs = ({ earnedAt }: CollectionItem): number => (earnedAt === null ? 0 : Date.parse(earnedAt));
  return getTimeMs(second) - getTimeMs(first);
}

export function getCardNumber(card: StarCard): number {
  return STAR_CARDS.indexOf(card) + 1;
}

export function getAchievementFraction({ achievement, value }: AchievementItem): number {
  return value / achievement.target;
}

/** Owned cards, newest first, then the missing ones, rarest first. */
export function getCardItems({ ownedCards }: Progress): CardItem[] {
  return STAR_CARDS.map((card): CardItem => ({
    kind: 'card',
    id: card.id,
    card,
    earnedAt: ownedCards[card.id]?.earnedAt ?? null,
  })).sort(
    (first, second) =>
      compareEarnedTimes(first, second) ||
      RARITY_STAR_COUNTS[second.card.rarity] - RARITY_STAR_COUNTS[first.card.rarity],
  );
}

/** Earned achievements, newest first, then the others, closest to their target first. */
export function getAchievementItems(progress: Progress): AchievementItem[] {
  return ACHIEVEMENTS.map((achievement): AchievementItem => ({
    kind: 'achievement',
    id: achievement.id,
    achievement,
    earnedAt: progress.achievements[achievement.id] ?? null,
    value: Math.min(getConditionValue(progress, achievement.condition), achievement.target),
  })).sort(
    (first, second) =>
      compareEarnedTimes(first, second) || getAchievementFraction(second) - getAchievementFraction(first),
  );
}

export function splitIntoRows<Item>(items: readonly Item[], columnCount: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
    items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}
