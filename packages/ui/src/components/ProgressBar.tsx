import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useEasedValue } from '../hooks/useEasedValue';
import { useIsReducedMotion } from '../hooks/useUiPreferences';
import { colors, type ForegroundColor } from '../tokens/colors';
import { durationsMs, radii } from '../tokens/metrics';

type ProgressBarProps = {
  /** 0 to 1. */
  fraction: number;
  label: string;
  color?: ForegroundColor;
};

export function ProgressBar({ fraction, label, color = 'primary' }: ProgressBarProps): ReactElement {
  const durationMs = useIsReducedMotion() ? 0 : durationsMs.transition;
  const easedFraction = useEasedValue(fraction, { durationMs });
  const fillStyle = useAnimatedStyle(() => ({ width: `${easedFraction.get() * 100}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors.foreground[color] }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    height: 10,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.background.selected,
  },
  fill: { height: '100%', borderRadius: radii.pill },
});
