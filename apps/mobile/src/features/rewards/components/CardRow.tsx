import { PressableSurface, radii, Row, spacing, Stack, Text } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '../../../components/Illustration';
import { getCardNumber, type CardItem } from '../collection.rules';
import { cardMessages as messages } from '../rewards.messages';
import { CardFrame } from './CardFrame';
import { CardSilhouette } from './CardSilhouette';
import { RarityStars } from './RarityStars';

/** Replaces `CardTile` in a single column, where one tile would fill the screen. */
export function CardRow({ item: { card, earnedAt }, onPress }: { item: CardItem; onPress: () => void }): ReactElement {
  return (
    <PressableSurface onPress={onPress} style={styles.row}>
      {earnedAt === null ? (
        <Row style={styles.missing}>
          <View style={styles.picture}>
            <CardSilhouette card={card} />
          </View>
          <Text variant="captionStrong" color="muted">
            {messages.missing(getCardNumber(card))}
          </Text>
        </Row>
      ) : (
        <CardFrame rarity={card.rarity} size="small">
          <Row gap="x2">
            <Illustration asset={card.imageAsset} fit="cover" style={[styles.picture, styles.artwork]} />
            <Stack gap="x1" align="flex-start" isFlexible style={styles.caption}>
              <Text variant="captionStrong">{card.title}</Text>
              <RarityStars rarity={card.rarity} size={20} />
            </Stack>
          </Row>
        </CardFrame>
      )}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: radii.medium },
  missing: { padding: spacing.x2 },
  picture: { width: '29%' },
  artwork: { alignSelf: 'stretch', minHeight: 112 },
  caption: { paddingVertical: spacing.x2 },
});
