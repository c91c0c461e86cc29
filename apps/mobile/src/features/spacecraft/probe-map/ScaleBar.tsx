import { AnimatedText, colors, radii, spacing } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { useSceneTopInset } from '../../../components/scene/useSceneTopInset';
import { formatDistance } from '../../settings/units.rules';
import { usePreferences } from '../../settings/usePreferences';
import type { MapLayout } from './map-layout.rules';
import { KILOMETERS_PER_MAP_UNIT } from './map-projection.rules';
import { probeMapMessages as messages } from './probe-map.messages';

const BAR_WIDTH = 60;
const TEXT_WIDTH = 96;

export function ScaleBar({ layout }: { layout: DerivedValue<MapLayout> }): ReactElement {
  const { unitSystem } = usePreferences();
  const { fontScale } = useWindowDimensions();
  const top = useSceneTopInset() + spacing.x4;
  const text = useDerivedValue(() =>
    formatDistance(Number(((BAR_WIDTH / layout.get().scale) * KILOMETERS_PER_MAP_UNIT).toPrecision(2)), unitSystem),
  );
  return (
    <View style={[styles.scale, { top }]}>
      <AnimatedText
        text={text}
        label={messages.scaleBar}
        variant="caption"
        color="muted"
        style={{ width: TEXT_WIDTH * Math.min(fontScale, 2) }}
      />
      <View style={styles.bar} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {
    position: 'absolute',
    left: spacing.screenEdge,
    padding: spacing.x1_5,
    paddingTop: spacing.x0_5,
    borderRadius: radii.small,
    backgroundColor: colors.background.label,
    pointerEvents: 'none',
  },
  bar: { width: BAR_WIDTH, height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.foreground.muted },
});
