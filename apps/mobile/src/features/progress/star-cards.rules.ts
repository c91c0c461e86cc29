import { STAR_CARDS } from '@orbitling/content';
import { createSeededRandom, pickItem } from '../../platform/random.rules';
import type { Progress } from './progress.types';
import { formatCardRewardId } from './reward-id.rules';

/** Draws a card that the learner does not own, or any card once all are owned. `seed` keeps the draw pure. */
export function awardStarCard(progress: Progress, seed: string, now: Date): Progress {
  const missingCards = STAR_CARDS.filter(({ id }) => !progress.ownedCards[id]);
  const isDuplicate = missingCards.length === 0;
  const cardId = pickItem(isDuplicate ? STAR_CARDS : missingCards, createSeededRandom(seed)).id;
  const { earnedAt, count } = progress.ownedCards[cardId] ?? { earnedAt: now.toISOString(), count: 0 };
  return {
    ...progress,
    ownedCards: { ...progress.ownedCards, [cardId]: { earnedAt, count: count + 1 } },
    pendingRewardIds: [...progress.pendingRewardIds, formatCardRewardId(cardId, count + 1)],
  };
}
