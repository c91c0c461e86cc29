import { colors, radii, Row, spacing, Stack, Text, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '../../../components/Illustration';
import { formatLength } from '../../settings/units.rules';
import { usePreferences } from '../../settings/usePreferences';
import { asteroidsMessages as messages } from '../asteroids.messages';
import { compareSize } from '../asteroids.rules';

const MAX_FIGURE_SIZE = 200;
/** Of the screen's width. */
const FIGURE_WIDTH_FRACTION = 0.37;

/** The asteroid and a familiar object at one scale. */
export function SizePicture({
  rockAsset,
  diameterMeters,
}: {
  rockAsset: string;
  diameterMeters: number;
}): ReactElement {
  const { unitSystem } = usePreferences();
  const { width, isLargeText } = useLayout();
  const captionVariant = isLargeText ? 'captionStrong' : 'bodyStrong';
  const { reference } = compareSize(diameterMeters);
  const largerSize = Math.min(MAX_FIGURE_SIZE, width * FIGURE_WIDTH_FRACTION);
  const pointsPerMeter = largerSize / Math.max(diameterMeters, reference.sizeMeters);
  return (
    <View style={styles.picture}>
      <Illustration asset="close-approaches/diagram-sky" fit="cover" style={StyleSheet.absoluteFill} />
      <Row align="flex-end" style={styles.figures}>
        <Stack isFlexible align="center">
          <Illustration asset={rockAsset} size={diameterMeters * pointsPerMeter} />
        </Stack>
        <Stack isFlexible align="center">
          <Illustration asset={reference.imageAsset} size={reference.sizeMeters * pointsPerMeter} />
        </Stack>
      </Row>
      <Row style={styles.captions}>
        <Text variant={captionVariant} color="primary" align="center" style={styles.caption}>
          {messages.approximately(formatLength(diameterMeters, unitSystem))}
        </Text>
        <Text variant={captionVariant} align="center" style={styles.caption}>
          {formatLength(reference.sizeMeters, unitSystem)}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { borderRadius: radii.card, overflow: 'hidden' },
  figures: { paddingTop: spacing.x8, paddingHorizontal: spacing.x2 },
  captions: { padding: spacing.x2, backgroundColor: colors.background.raised },
  caption: { flex: 1 },
});
