import { colors, radii, useIsReducedMotion, useOscillation } from '@orbitling/ui';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

const { cyan, pink, primary, default: white } = colors.foreground;
const BAND_COLORS = [`${cyan}00`, `${cyan}38`, `${white}8C`, `${primary}47`, `${pink}38`, `${pink}00`] as const;
const SWEEP_PERIOD_MS = 6000;
const MAX_TILT_DEGREES = 14;
const ACTIVATION_DISTANCE = 6;

type CardShimmerProps = {
  width: number;
  /** Receives whether the latest touch became a drag, so that its release does not count as a tap. */
  wasDragged: SharedValue<boolean>;
  children: ReactNode;
};

/** A band of light sweeps over its child. While a finger is down, the band follows it and the child tilts toward it. */
export function CardShimmer({ width, wasDragged, children }: CardShimmerProps): ReactElement {
  const maxTiltDegrees = useIsReducedMotion() ? 0 : MAX_TILT_DEGREES;
  const sweep = useOscillation(SWEEP_PERIOD_MS);
  /** −1 at the left edge, 1 at the right edge. */
  const touchOffset = useSharedValue(0);
  const touchProgress = useSharedValue(0);

  function trackTouch({ x }: { x: number }): void {
    'worklet';
    touchOffset.set(clamp((2 * x) / width - 1, -1, 1));
  }

  const drag = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onBegin((event) => {
      trackTouch(event);
      wasDragged.set(false);
      touchProgress.set(withTiming(1));
    })
    .onStart(() => wasDragged.set(true))
    .onUpdate(trackTouch)
    .onFinalize(() => touchProgress.set(withTiming(0)));
  const tiltStyle = useAnimatedStyle(() => ({
    transform: [{ perspective: 900 }, { rotateY: `${touchOffset.get() * touchProgress.get() * maxTiltDegrees}deg` }],
  }));
  const bandStyle = useAnimatedStyle(() => {
    const sweepOffset = interpolate(sweep.get(), [0, 1], [-1.2, 2.4]);
    const offset = interpolate(touchProgress.get(), [0, 1], [sweepOffset, touchOffset.get()]);
    return { transform: [{ translateX: (offset * width) / 2 }, { rotate: '18deg' }] };
  });

  return (
    <GestureDetector gesture={drag}>
      <Animated.View style={[styles.card, tiltStyle]}>
        {children}
        <Animated.View testID="card-shimmer" style={[styles.band, bandStyle]}>
          <LinearGradient colors={BAND_COLORS} start={[0, 0]} end={[1, 0]} style={StyleSheet.absoluteFill} />
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, overflow: 'hidden', borderRadius: radii.card },
  band: { position: 'absolute', top: '-20%', bottom: '-20%', left: '15%', right: '15%', pointerEvents: 'none' },
});
