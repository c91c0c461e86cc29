import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useEasedValue } from '../hooks/useEasedValue';
import { useLayout } from '../hooks/useLayout';
import { useIsReducedMotion } from '../hooks/useUiPreferences';
import { colors } from '../tokens/colors';
import { getScatterPoint } from './scatter.rules';

const { primary, success, information, pink, violet, streak } = colors.foreground;
const PIECE_COLORS = [primary, success, information, pink, violet, streak, information];
const PIECE_COUNT = 32;
const BURST_DURATION_MS = 1400;
const FIELD_HEIGHT = 280;
/** The part of the width along each edge in which pieces rest, clear of a centered title. */
const EDGE_FRACTIONS = { compact: 0.06, regular: 0.12 };

function Piece({ index, progress }: { index: number; progress: SharedValue<number> }): ReactElement {
  const { width, isCompact } = useLayout();
  const point = getScatterPoint(index);
  const side = index % 2 === 0 ? -1 : 1;
  const finalX = side * width * (0.5 - point.x * EDGE_FRACTIONS[isCompact ? 'compact' : 'regular']);
  const finalY = (point.y - 0.45) * FIELD_HEIGHT;
  const flightStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get() * 4),
    transform: [
      { translateX: finalX * progress.get() },
      { translateY: finalY * progress.get() },
      { rotate: `${index * 47 + side * progress.get() * 540}deg` },
    ],
  }));
  return (
    <Animated.View
      style={[styles.piece, { backgroundColor: PIECE_COLORS[index % PIECE_COLORS.length] }, flightStyle]}
    />
  );
}

/** Bursts from the top center and comes to rest along both edges. Under reduced motion it starts at rest. */
export function Confetti(): ReactElement {
  const progress = useEasedValue(1, { initialValue: useIsReducedMotion() ? 1 : 0, durationMs: BURST_DURATION_MS });
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.field]}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <Piece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { overflow: 'hidden', pointerEvents: 'none' },
  piece: {
    position: 'absolute',
    left: '50%',
    top: FIELD_HEIGHT / 2,
    marginLeft: -6,
    width: 12,
    height: 6,
    borderRadius: 2,
  },
});
