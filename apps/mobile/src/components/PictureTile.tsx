import { colors, PressableSurface, radii, spacing, Stack, Text } from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Illustration } from './Illustration';

type PictureTileProps = {
  asset: string;
  aspectRatio?: number;
  title: string;
  detail?: string;
  /** Floats over the picture's bottom left corner. */
  badge?: ReactNode;
  /** `raised` for a tile on a panel. */
  surface?: 'card' | 'raised';
  onPress: () => void;
};

/** A cell of a `Grid`: a picture over a title. */
export function PictureTile({
  asset,
  aspectRatio = 1.5,
  title,
  detail,
  badge,
  surface,
  onPress,
}: PictureTileProps): ReactElement {
  return (
    <PressableSurface surface={surface} onPress={onPress} style={styles.tile}>
      <View>
        <Illustration asset={asset} aspectRatio={aspectRatio} />
        {badge && <View style={styles.badge}>{badge}</View>}
      </View>
      <Stack gap="x0_5" style={styles.caption}>
        <Text variant="heading">{title}</Text>
        {detail !== undefined && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </Stack>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderRadius: radii.card, overflow: 'hidden' },
  badge: {
    position: 'absolute',
    bottom: spacing.x2,
    left: spacing.x2,
    paddingHorizontal: spacing.x2,
    paddingVertical: spacing.x1,
    borderRadius: radii.pill,
    backgroundColor: colors.background.label,
  },
  caption: { paddingLeft: spacing.x3, paddingRight: spacing.x0_5, paddingTop: spacing.x2, paddingBottom: spacing.x3 },
});
