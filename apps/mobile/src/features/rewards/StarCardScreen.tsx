import { getStarCard } from '@orbitling/content';
import { Pill, Screen, Stack } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../platform/navigation.types';
import { useProgress } from '../progress/useProgress';
import { ReadAloudButton } from '../read-aloud/ReadAloudButton';
import { useReadAloud } from '../read-aloud/useReadAloud';
import { EarnedLabel } from './components/EarnedLabel';
import { FlipCard } from './components/FlipCard';
import { cardMessages as messages, rewardMessages } from './rewards.messages';
import { useCardSide } from './useCardSide';

export function StarCardScreen({ route }: ScreenProps<'StarCard'>): ReactElement {
  const card = getStarCard(route.params.cardId);
  const ownership = useProgress().ownedCards[card.id];
  const readAloud = useReadAloud([card.title, card.fact]);
  const { side, onFlip } = useCardSide();
  return (
    <Screen
      glow="violet"
      header={
        <ScreenHeader title={messages.rarities[card.rarity]}>
          <ReadAloudButton readAloud={readAloud} />
        </ScreenHeader>
      }
    >
      <Stack gap="x4" align="center" justify="center" style={styles.content}>
        <FlipCard card={card} side={side} onPress={onFlip} />
        {ownership && <EarnedLabel text={rewardMessages.earnedOn(ownership.earnedAt)} />}
        {ownership && ownership.count > 1 && <Pill size="small" text={messages.copies(ownership.count)} />}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
