import { PressableSurface, radii, spacing, Text } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getCardNumber, type CardItem } from '../collection.rules';
import { cardMessages as messages } from '../rewards.messages';
import { CardPicture } from './CardPicture';
import { CardSilhouette } from './CardSilhouette';

export function CardTile({ item: { card, earnedAt }, onPress }: { item: CardItem; onPress: () => void }): ReactElement {
  if (earnedAt !== null) {
    return (
      <PressableSurface onPress={onPress} style={styles.tile}>
        <CardPicture card={card} size="small" />
      </PressableSurface>
    );
  }
  return (
    <PressableSurface
      aria-label={messages.missing(getCardNumber(card))}
      onPress={onPress}
      style={[styles.tile, styles.missing]}
    >
      <CardSilhouette card={card} />
      <Text variant="title" color="muted" align="center">
        {messages.missingMark}
      </Text>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderRadius: radii.medium },
  missing: { justifyContent: 'space-between', paddingHorizontal: spacing.x1_5, paddingVertical: spacing.x3 },
});
