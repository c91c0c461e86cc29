import {
  AnimatedText,
  colors,
  durationsMs,
  radii,
  spacing,
  useEasedValue,
  useIsReducedMotion,
  useLayout,
} from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { formatXpEarned } from './common.messages';

/** Counts up from 0 to the XP that was just earned. */
export function XpCounter({ xp }: { xp: number }): ReactElement {
  const count = useEasedValue(xp, {
    initialValue: useIsReducedMotion() ? xp : 0,
    durationMs: 2 * durationsMs.emphasis,
  });
  const text = useDerivedValue(() => formatXpEarned(Math.round(count.get())));
  const width = 136 * useLayout().fontScale;
  return (
    <View style={[styles.counter, { width }]}>
      <AnimatedText text={text} label={formatXpEarned(xp)} variant="title" color="primary" align="center" />
    </View>
  );
}

const styles = StyleSheet.create({
  counter: {
    maxWidth: '100%',
    paddingVertical: spacing.x2,
    borderRadius: radii.pill,
    backgroundColor: colors.background.raised,
  },
});
