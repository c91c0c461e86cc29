import { useFeedback } from '@orbitling/ui';
import { useEffect, useState } from 'react';
import { useRecords } from '../../platform/records/useRecords';
import { useAppNavigation } from '../../platform/useAppNavigation';
import { useActiveProfile } from '../profiles/useActiveProfile';
import type { Reward } from '../progress/progress.types';
import { useProgress } from '../progress/useProgress';
import { getRewardQueue } from './reward-queue.rules';
import { CARD_FLIP_DURATION_MS } from './rewards.constants';
import { markRewardSeen } from './rewards.service';

/** Only a card passes through `sealed` and `flipping`. */
type RevealPhase = 'sealed' | 'flipping' | 'revealed';

export type RewardRevealModel = {
  /** Undefined when the screen opened with an empty queue. */
  reward: Reward | undefined;
  rewardNumber: number;
  rewardCount: number;
  phase: RevealPhase;
  /** Flips a sealed card, or moves past a revealed reward. A second tap during the flip does nothing. */
  onAdvance: () => void;
};

/** Steps through the rewards that waited when the screen opened. Each leaves the saved queue as it is revealed. */
export function useRewardReveal(): RewardRevealModel {
  const records = useRecords();
  const navigation = useAppNavigation();
  const playFeedback = useFeedback();
  const profileId = useActiveProfile().id;
  const progress = useProgress();
  const [rewards] = useState(() => getRewardQueue(progress));
  const [rewardIndex, setRewardIndex] = useState(0);
  const [cardPhase, setCardPhase] = useState<RevealPhase>('sealed');
  const reward = rewards[rewardIndex];
  const phase = reward?.kind === 'card' ? cardPhase : 'revealed';

  useEffect(() => {
    if (phase !== 'flipping') return;
    playFeedback('page');
    const timeoutId = setTimeout(() => setCardPhase('revealed'), CARD_FLIP_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [phase, playFeedback]);

  useEffect(() => {
    if (!reward || phase !== 'revealed') return;
    playFeedback('reward');
    markRewardSeen(records, profileId, reward);
  }, [phase, playFeedback, profileId, records, reward]);

  function showNextReward(): void {
    if (rewardIndex === rewards.length - 1) return navigation.goBack();
    setRewardIndex(rewardIndex + 1);
    setCardPhase('sealed');
  }

  function onAdvance(): void {
    if (phase === 'sealed') setCardPhase('flipping');
    else if (phase === 'revealed') showNextReward();
  }

  return { reward, rewardNumber: rewardIndex + 1, rewardCount: rewards.length, phase, onAdvance };
}
