import { ACHIEVEMENTS, STAR_CARDS } from '@orbitling/content';
import type { Progress, Reward } from '../progress/progress.types';

/** A stored id can outlive its card or achievement when a release changes the content. */
function hasContent(reward: Reward): boolean {
  if (reward.kind === 'card') return STAR_CARDS.some(({ id }) => id === reward.cardId);
  return reward.kind === 'rank' || ACHIEVEMENTS.some(({ id }) => id === reward.achievementId);
}

/** The rewards to present, oldest first. */
export function getRewardQueue({ pendingRewards }: Progress): Reward[] {
  return pendingRewards.filter(hasContent);
}

/** Removes `reward` and the skipped entries before it. It is matched by identity, because two rewards can be equal. */
export function dequeueReward(progress: Progress, reward: Reward): Progress {
  return { ...progress, pendingRewards: progress.pendingRewards.slice(progress.pendingRewards.indexOf(reward) + 1) };
}
