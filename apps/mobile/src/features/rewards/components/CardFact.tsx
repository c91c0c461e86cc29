import type { StarCard } from '@orbitling/content';
import { radii, Row, spacing, Stack, Text, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Illustration } from '../../../components/Illustration';
import { getCardNumber } from '../collection.rules';
import { cardMessages as messages } from '../rewards.messages';
import { CardFrame } from './CardFrame';
import { RarityStars } from './RarityStars';

/** A narrower card has room for the text only. */
const MIN_THUMBNAIL_CARD_WIDTH = 280;

export function CardFact({ card, width }: { card: StarCard; width: number }): ReactElement {
  const { isLargeText } = useLayout();
  const hasThumbnail = width >= MIN_THUMBNAIL_CARD_WIDTH && !isLargeText;
  return (
    <CardFrame rarity={card.rarity} size="large">
      <Stack gap="x2" align="center" justify="center" style={styles.fact}>
        {hasThumbnail && <Illustration asset={card.imageAsset} size={104} fit="cover" style={styles.thumbnail} />}
        <Text variant={hasThumbnail ? 'title' : 'heading'} color="primary" align="center">
          {card.title}
        </Text>
        <Text variant={hasThumbnail ? 'reading' : 'body'} color="reading" align="center">
          {card.fact}
        </Text>
      </Stack>
      <Row justify="space-between" style={styles.footer}>
        <Text variant="captionStrong" color="muted">
          {messages.number(getCardNumber(card))}
        </Text>
        <RarityStars rarity={card.rarity} size={14} />
      </Row>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  fact: { flexGrow: 1, padding: spacing.x3 },
  thumbnail: { borderRadius: radii.pill },
  footer: { paddingHorizontal: spacing.x4, paddingBottom: spacing.x3 },
});
