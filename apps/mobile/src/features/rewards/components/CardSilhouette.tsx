import type { StarCard } from '@orbitling/content';
import { colors } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { Illustration } from '../../../components/Illustration';
import { CARD_ART_ASPECT_RATIO } from '../rewards.constants';

export function CardSilhouette({ card }: { card: StarCard }): ReactElement {
  return (
    <Illustration
      asset={card.silhouetteAsset}
      aspectRatio={CARD_ART_ASPECT_RATIO}
      tintColor={colors.background.selected}
    />
  );
}
