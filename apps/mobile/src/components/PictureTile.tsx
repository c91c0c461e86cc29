import { PressableSurface, radii, spacing, Stack, Text } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Illustration } from './Illustration';

type PictureTileProps = { asset: string; title: string; detail?: string; onPress: () => void };

/** A cell of a `Grid`: a picture over a title. */
export function PictureTile({ asset, title, detail, onPress }: PictureTileProps): ReactElement {
  return (
    <PressableSurface onPress={onPress} style={styles.tile}>
      <Illustration asset={asset} aspectRatio={1.5} />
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
  caption: { paddingLeft: spacing.x3, paddingRight: spacing.x0_5, paddingTop: spacing.x2, paddingBottom: spacing.x3 },
});
