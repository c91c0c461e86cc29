import { Button } from '@orbitling/ui';
import { GiftIcon } from 'phosphor-react-native/src/icons/Gift';
import type { ReactElement } from 'react';
import { commonMessages } from '../../components/common.messages';
import { useAppNavigation } from '../../platform/useAppNavigation';
import { useProgress } from '../progress/useProgress';
import { getRewardQueue } from './reward-queue.rules';
import { revealMessages as messages } from './rewards.messages';

/** The primary button of a screen that ends an activity. It leaves by way of any rewards that wait. */
export function FinishButton(): ReactElement {
  const navigation = useAppNavigation();
  const [firstReward] = getRewardQueue(useProgress());
  if (!firstReward) return <Button label={commonMessages.done} onPress={navigation.goBack} />;
  return (
    <Button
      icon={GiftIcon}
      label={messages.actions[firstReward.kind]}
      onPress={() => navigation.replace('RewardReveal')}
    />
  );
}
