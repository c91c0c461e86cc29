import type { Reward } from './progress.types';

/** `copyNumber` is 1 for the learner's first copy of the card. */
export function formatCardRewardId(cardId: string, copyNumber: number): string {
  return `card/${cardId}/${copyNumber}`;
}

export function formatRankRewardId(rankIndex: number): string {
  return `rank/${rankIndex}`;
}

export function formatAchievementRewardId(achievementId: string): string {
  return `achievement/${achievementId}`;
}

export function parseRewardId(id: string): Reward {
  const [kind, subject = '', copyNumber] = id.split('/');
  if (kind === 'card') return { id, kind, cardId: subject, isDuplicate: Number(copyNumber) > 1 };
  if (kind === 'rank') return { id, kind, rankIndex: Number(subject) };
  return { id, kind: 'achievement', achievementId: subject };
}
