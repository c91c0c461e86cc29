import type { StarCard } from '@orbitling/content';
import { spacing, Stack, Text } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Illustration } from '../../../components/Illustration';
import { CARD_ART_ASPECT_RATIO } from '../rewards.constants';
import { CardFrame, type CardSize } from './CardFrame';
import { RarityStars } from './RarityStars';

export function CardPicture({ card, size }: { card: StarCard; size: CardSize }): ReactElement {
  const isLarge = size === 'large';
  return (
    <CardFrame rarity={card.rarity} size={size}>
      <Illustration asset={card.imageAsset} aspectRatio={CARD_ART_ASPECT_RATIO} />
      <Stack gap="x0_5" justify="center" style={styles.caption}>
        <Text variant={isLarge ? 'title' : 'captionStrong'} align="center">
          {card.title}
        </Text>
        <RarityStars rarity={card.rarity} size={isLarge ? 18 : 12} />
      </Stack>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  caption: { flexGrow: 1, paddingHorizontal: spacing.x0_5, paddingVertical: spacing.x1_5 },
});
