import { getAchievement } from '@orbitling/content';
import { useFeedback, useToast } from '@orbitling/ui';
import { useCallback } from 'react';
import type { Reward } from '../progress/progress.types';
import { achievementMessages as messages } from './rewards.messages';

/** Announces the achievements among `rewards` without leaving the screen. They stay in the reward queue. */
export function useAchievementToast(): (rewards: readonly Reward[]) => void {
  const showToast = useToast();
  const playFeedback = useFeedback();
  return useCallback(
    (rewards) => {
      const titles = rewards
        .filter((reward) => reward.kind === 'achievement')
        .map(({ achievementId }) => getAchievement(achievementId).title);
      if (titles.length === 0) return;
      playFeedback('reward');
      showToast({ tone: 'success', text: messages.toast(titles) });
    },
    [playFeedback, showToast],
  );
}
