import { colors, useEasedValue, useIsReducedMotion } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { multiplayerMessages as messages } from '../multiplayer.messages';
import { useFeedbackEffect } from '../useFeedbackEffect';
import { useSecondsLeft } from '../useSecondsLeft';
import { useStageFontSize, useStageScale, useTimedBaseSize } from '../useStageScale';
import { StageText } from './StageText';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const RING = { cx: 50, cy: 50, r: 45, strokeWidth: 10 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const URGENT_SECONDS = 5;
/** Of the diameter. Beyond the maximum, the ring grows with its text. */
const FONT_SIZE_FRACTION = 0.42;
const MAX_FONT_SIZE_FRACTION = 0.5;

type CountdownRingProps = {
  /** On the monotonic clock. */
  deadlineMs: number;
  durationMs: number;
  /** The diameter on a regular phone. */
  size: number;
  /** Ticks through the last seconds. Only one device in a room should. */
  hasSound: boolean;
};

export function CountdownRing({ deadlineMs, durationMs, size, hasSound }: CountdownRingProps): ReactElement {
  const font = { size: size * FONT_SIZE_FRACTION, baseSize: useTimedBaseSize() };
  const diameter = Math.max(size * useStageScale(), useStageFontSize(font) / MAX_FONT_SIZE_FRACTION);
  const secondsLeft = useSecondsLeft(deadlineMs);
  const isUrgent = secondsLeft <= URGENT_SECONDS;
  const fraction = useEasedValue(Math.min(1, (secondsLeft * 1000) / durationMs), {
    durationMs: useIsReducedMotion() ? 0 : undefined,
  });
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: CIRCUMFERENCE * (1 - fraction.get()) }));
  useFeedbackEffect(hasSound && isUrgent && secondsLeft > 0 ? 'tick' : null, secondsLeft);
  return (
    <View
      accessible
      role="timer"
      aria-label={messages.secondsLeft(secondsLeft)}
      style={[styles.ring, { width: diameter, height: diameter }]}
    >
      <View style={styles.arcs}>
        <Svg width={diameter} height={diameter} viewBox="0 0 100 100">
          <Circle {...RING} fill={colors.background.card} stroke={colors.background.selected} />
          <AnimatedCircle
            {...RING}
            fill="none"
            stroke={isUrgent ? colors.foreground.streak : colors.foreground.cyan}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <StageText {...font}>{secondsLeft}</StageText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
