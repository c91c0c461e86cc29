import type { ReactElement } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useOscillation } from '../hooks/useOscillation';
import { colors } from '../tokens/colors';
import { radii } from '../tokens/metrics';

const PULSE_PERIOD_MS = 1200;

export function Skeleton({ width = '100%', height }: { width?: DimensionValue; height: number }): ReactElement {
  const pulse = useOscillation(PULSE_PERIOD_MS);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: 0.8 - pulse.get() * 0.4 }));
  return <Animated.View aria-hidden style={[styles.skeleton, { width, height }, pulseStyle]} />;
}

const styles = StyleSheet.create({
  skeleton: { borderRadius: radii.button, backgroundColor: colors.background.raised },
});
