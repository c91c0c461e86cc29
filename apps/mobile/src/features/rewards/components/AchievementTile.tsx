import { PressableSurface, radii, spacing, Text } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Illustration } from '../../../components/Illustration';
import type { AchievementItem } from '../collection.rules';
import { achievementMessages as messages } from '../rewards.messages';
import { AchievementProgress } from './AchievementProgress';
import { EarnedLabel } from './EarnedLabel';

export function AchievementTile({ item, onPress }: { item: AchievementItem; onPress: () => void }): ReactElement {
  const { imageAsset, title } = item.achievement;
  const isEarned = item.earnedAt !== null;
  return (
    <PressableSurface surface={isEarned ? 'raised' : 'card'} onPress={onPress} style={styles.tile}>
      <Illustration asset={imageAsset} size={80} style={!isEarned && styles.lockedBadge} />
      <Text variant="captionStrong" align="center" style={styles.title}>
        {title}
      </Text>
      {isEarned ? <EarnedLabel text={messages.earned} /> : <AchievementProgress item={item} />}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.x1_5,
    paddingHorizontal: spacing.x2,
    paddingVertical: spacing.x3,
    borderRadius: radii.button,
  },
  lockedBadge: { opacity: 0.3 },
  title: { flexGrow: 1 },
});
