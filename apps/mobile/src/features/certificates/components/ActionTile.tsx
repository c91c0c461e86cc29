import { colors, PressableSurface, radii, spacing, Text } from '@orbitling/ui';
import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

const ICON_SIZE = 26;

type ActionTileProps = { icon: Icon; label: string; isLoading: boolean; onPress: () => void };

export function ActionTile({ icon: ActionIcon, label, isLoading, onPress }: ActionTileProps): ReactElement {
  const color = colors.foreground.information;
  return (
    <PressableSurface aria-label={label} aria-busy={isLoading} onPress={onPress} style={styles.tile}>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={color} style={styles.spinner} />
      ) : (
        <ActionIcon size={ICON_SIZE} weight="bold" color={color} />
      )}
      <Text variant="bodyStrong">{label}</Text>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: spacing.x1, paddingVertical: spacing.x3, borderRadius: radii.button },
  spinner: { height: ICON_SIZE },
});
