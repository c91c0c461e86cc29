import type { Achievement, StarCard } from './content.types';
import { requireEntry } from './lookup';

export const STAR_CARDS: readonly StarCard[] = require('../data/star-cards.json');
export const ACHIEVEMENTS: readonly Achievement[] = require('../data/achievements.json');

export function getStarCard(cardId: string): StarCard {
  const card = STAR_CARDS.find(({ id }) => id === cardId);
  return requireEntry(card, 'cardId', cardId);
}

export function getAchievement(achievementId: string): Achievement {
  const achievement = ACHIEVEMENTS.find(({ id }) => id === achievementId);
  return requireEntry(achievement, 'achievementId', achievementId);
}
