import { colors, PressableSurface, radii, spacing, Text } from '@orbitling/ui';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Illustration } from '../../../components/Illustration';
import type { ExploreModule } from '../explore.constants';

const CAPTION_SHADE = [`${colors.background.page}00`, `${colors.background.page}B3`] as const;

export function FeaturedTile({ module, onPress }: { module: ExploreModule; onPress: () => void }): ReactElement {
  return (
    <PressableSurface onPress={onPress} style={styles.tile}>
      <Illustration asset={module.imageAsset} aspectRatio={2} />
      <LinearGradient colors={CAPTION_SHADE} style={styles.caption}>
        <Text variant="title">{module.title}</Text>
        <Text variant="caption" color="reading">
          {module.detail}
        </Text>
      </LinearGradient>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radii.card, overflow: 'hidden' },
  caption: { position: 'absolute', left: 0, right: 0, bottom: 0, padding: spacing.x4 },
});
