import { AnimatedText, colors, sizes, spacing } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatDistance } from '../../settings/units.rules';
import { usePreferences } from '../../settings/usePreferences';
import type { MapLayout } from './map-layout.rules';
import { KILOMETERS_PER_MAP_UNIT } from './map-projection.rules';
import { probeMapMessages as messages } from './probe-map.messages';

const BAR_WIDTH = 60;

export function ScaleBar({ layout }: { layout: DerivedValue<MapLayout> }): ReactElement {
  const { unitSystem } = usePreferences();
  const top = useSafeAreaInsets().top + sizes.touchTarget + spacing.x6;
  const text = useDerivedValue(() =>
    formatDistance(Number(((BAR_WIDTH / layout.get().scale) * KILOMETERS_PER_MAP_UNIT).toPrecision(2)), unitSystem),
  );
  return (
    <View style={[styles.scale, { top }]}>
      <AnimatedText text={text} label={messages.scaleBar} variant="caption" color="muted" />
      <View style={styles.bar} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { position: 'absolute', left: spacing.screenEdge, right: spacing.screenEdge, pointerEvents: 'none' },
  bar: { width: BAR_WIDTH, height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.foreground.muted },
});
