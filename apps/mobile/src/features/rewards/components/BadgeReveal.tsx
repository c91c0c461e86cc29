import { durationsMs, Entrance, spacing, Text, useEasedValue, useIsReducedMotion, useLayout } from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { Illustration } from '../../../components/Illustration';
import type { RewardRevealModel } from '../useRewardReveal';
import { RevealLayout } from './RevealLayout';

type BadgeRevealProps = { model: RewardRevealModel; eyebrow: string; title: string; detail: string; badge: ReactNode };

/** Presents a rank or an achievement. */
export function BadgeReveal({ model, eyebrow, title, detail, badge }: BadgeRevealProps): ReactElement {
  const raysSize = useLayout().isCompact ? 260 : 350;
  const progress = useEasedValue(1, {
    initialValue: useIsReducedMotion() ? 1 : 0,
    durationMs: 2 * durationsMs.emphasis,
  });
  const raysStyle = useAnimatedStyle(() => ({
    transform: [{ scale: progress.get() }, { rotate: `${(progress.get() - 1) * 90}deg` }],
  }));
  const badgeStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 0.7, 1], [0.2, 1.15, 1]) }],
  }));
  return (
    <RevealLayout model={model} scriptParts={[eyebrow, title, detail]}>
      <View>
        <Animated.View style={raysStyle}>
          <Illustration asset="rewards/rays" size={raysSize} />
        </Animated.View>
        <Animated.View style={[StyleSheet.absoluteFill, styles.centered, badgeStyle]}>{badge}</Animated.View>
      </View>
      <Entrance style={styles.texts}>
        <Text variant="bodyStrong" color="primary" align="center">
          {eyebrow}
        </Text>
        <Text variant="display" role="heading" align="center">
          {title}
        </Text>
        <Text color="reading" align="center">
          {detail}
        </Text>
      </Entrance>
    </RevealLayout>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  texts: { alignSelf: 'stretch', gap: spacing.x1 },
});
