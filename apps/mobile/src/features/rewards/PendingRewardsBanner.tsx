import { Card, colors, Row, Stack, Text, useLayout } from '@orbitling/ui';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Illustration } from '../../components/Illustration';
import { useAppNavigation } from '../../platform/useAppNavigation';
import { useProgress } from '../progress/useProgress';
import { getRewardQueue } from './reward-queue.rules';
import { revealMessages as messages } from './rewards.messages';

/** Offers the rewards that are earned and not yet seen. */
export function PendingRewardsBanner(): ReactElement | null {
  const navigation = useAppNavigation();
  const { isStacked } = useLayout();
  const rewards = getRewardQueue(useProgress());
  const [firstReward] = rewards;
  if (!firstReward) return null;
  return (
    <Card surface="primary" onPress={() => navigation.navigate('RewardReveal')}>
      <Row>
        {!isStacked && <Illustration asset="rewards/gift" size={68} style={styles.gift} />}
        <Stack gap="x0_5" isFlexible>
          <Text variant="captionStrong" color="onPrimary">
            {messages.waiting(rewards.length)}
          </Text>
          <Text variant="heading" color="onPrimary">
            {messages.actions[firstReward.kind]}
          </Text>
        </Stack>
        <CaretRightIcon size={20} weight="bold" color={colors.foreground.onPrimary} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  gift: { marginVertical: -12, marginHorizontal: -6 },
});
