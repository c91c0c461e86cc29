import { ACHIEVEMENTS, RANK_TITLES, STAR_CARDS } from '@orbitling/content';
import type { Progress, Reward } from '../progress/progress.types';
import { parseRewardId } from '../progress/reward-id.rules';

/** A stored id can outlive its card or achievement when a release changes the content. */
function hasContent(reward: Reward): boolean {
  if (reward.kind === 'card') return STAR_CARDS.some(({ id }) => id === reward.cardId);
  if (reward.kind === 'rank') return reward.rankIndex < RANK_TITLES.length;
  return ACHIEVEMENTS.some(({ id }) => id === reward.achievementId);
}

/** The rewards to present, oldest first. */
export function getRewardQueue({ pendingRewardIds }: Progress): Reward[] {
  return pendingRewardIds.map(parseRewardId).filter(hasContent);
}

/** Removes the reward and the skipped entries before it. */
export function dequeueReward(progress: Progress, rewardId: string): Progress {
  return {
    ...progress,
    pendingRewardIds: progress.pendingRewardIds.slice(progress.pendingRewardIds.indexOf(rewardId) + 1),
  };
}
