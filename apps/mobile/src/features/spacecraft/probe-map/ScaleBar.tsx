import { AnimatedText, colors, radii, spacing } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import type { Box } from '../../../components/scene/box.rules';
import { formatDistance } from '../../settings/units.rules';
import { usePreferences } from '../../settings/usePreferences';
import type { MapLayout } from './map-layout.rules';
import { KILOMETERS_PER_MAP_UNIT } from './map-projection.rules';
import { probeMapMessages as messages } from './probe-map.messages';

const BAR_WIDTH = 60;

export function ScaleBar({ layout, box }: { layout: DerivedValue<MapLayout>; box: Box }): ReactElement {
  const { unitSystem } = usePreferences();
  const text = useDerivedValue(() =>
    formatDistance(Number(((BAR_WIDTH / layout.get().scale) * KILOMETERS_PER_MAP_UNIT).toPrecision(2)), unitSystem),
  );
  return (
    <View style={[styles.scale, { top: box.y - box.height / 2, left: box.x - box.width / 2, width: box.width }]}>
      <AnimatedText text={text} label={messages.scaleBar} variant="caption" color="muted" />
      <View style={styles.bar} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {
    position: 'absolute',
    padding: spacing.x1_5,
    paddingTop: spacing.x0_5,
    borderRadius: radii.small,
    backgroundColor: colors.background.label,
    pointerEvents: 'none',
  },
  bar: { width: BAR_WIDTH, height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.foreground.muted },
});
