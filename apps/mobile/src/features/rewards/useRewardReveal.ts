import { useFeedback } from '@orbitling/ui';
import { useEffect, useState } from 'react';
import { useRecords } from '../../platform/records/useRecords';
import { useAppNavigation } from '../../platform/useAppNavigation';
import { useActiveProfile } from '../profiles/useActiveProfile';
import type { Reward } from '../progress/progress.types';
import { useProgress } from '../progress/useProgress';
import { getRewardQueue } from './reward-queue.rules';
import { REVEAL_DURATION_MS } from './rewards.constants';
import { markRewardSeen } from './rewards.service';

/** `opening` lasts for a card's flip or a badge's entrance. */
type RevealPhase = 'sealed' | 'opening' | 'revealed';

export type RewardRevealModel = {
  /** Undefined when the screen opened with an empty queue. */
  reward: Reward | undefined;
  rewardNumber: number;
  rewardCount: number;
  phase: RevealPhase;
  /** Flips a sealed card, or moves past a revealed reward. It does nothing while `phase` is `opening`. */
  onAdvance: () => void;
};

function getInitialPhase(reward: Reward | undefined): RevealPhase {
  return reward?.kind === 'card' ? 'sealed' : 'opening';
}

/** Steps through the rewards that waited when the screen opened. Each leaves the saved queue as it is revealed. */
export function useRewardReveal(): RewardRevealModel {
  const records = useRecords();
  const navigation = useAppNavigation();
  const playFeedback = useFeedback();
  const profileId = useActiveProfile().id;
  const progress = useProgress();
  const [rewards] = useState(() => getRewardQueue(progress));
  const [rewardIndex, setRewardIndex] = useState(0);
  const [phase, setPhase] = useState(getInitialPhase(rewards[0]));
  const reward = rewards[rewardIndex];

  useEffect(() => {
    if (!reward || phase !== 'opening') return;
    playFeedback('page');
    const timeoutId = setTimeout(() => setPhase('revealed'), REVEAL_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [phase, playFeedback, reward]);

  useEffect(() => {
    if (!reward || phase !== 'revealed') return;
    playFeedback('reward');
    markRewardSeen(records, profileId, reward.id);
  }, [phase, playFeedback, profileId, records, reward]);

  function showNextReward(): void {
    if (rewardIndex === rewards.length - 1) return navigation.goBack();
    setRewardIndex(rewardIndex + 1);
    setPhase(getInitialPhase(rewards[rewardIndex + 1]));
  }

  function onAdvance(): void {
    if (phase === 'sealed') setPhase('opening');
    else if (phase === 'revealed') showNextReward();
  }

  return { reward, rewardNumber: rewardIndex + 1, rewardCount: rewards.length, phase, onAdvance };
}
