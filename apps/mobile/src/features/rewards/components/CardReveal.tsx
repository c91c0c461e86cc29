import type { StarCard } from '@orbitling/content';
import { Text, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { revealMessages as messages } from '../rewards.messages';
import { useCardSide } from '../useCardSide';
import type { RewardRevealModel } from '../useRewardReveal';
import { FlipCard } from './FlipCard';
import { RevealLayout } from './RevealLayout';

type CardRevealProps = { model: RewardRevealModel; card: StarCard; isDuplicate: boolean };

export function CardReveal({ model, card, isDuplicate }: CardRevealProps): ReactElement {
  const { isCompact, isLargeText } = useLayout();
  const { side, onFlip } = useCardSide();
  const isRevealed = model.phase === 'revealed';
  const revealedTitle = isDuplicate ? messages.duplicateTitle : messages.cardTitles[card.rarity];
  const title = isRevealed ? revealedTitle : messages.sealedTitle;
  return (
    <RevealLayout model={model} scriptParts={isRevealed ? [title, card.title, card.fact] : [title, messages.flip]}>
      <Text variant={isCompact || isLargeText ? 'title' : 'display'} role="heading" align="center">
        {title}
      </Text>
      <FlipCard
        card={card}
        side={model.phase === 'sealed' ? 'sealed' : side}
        onPress={isRevealed ? onFlip : model.onAdvance}
      />
    </RevealLayout>
  );
}
