import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { colors, type ForegroundColor } from '../tokens/colors';
import { radii, sizes } from '../tokens/metrics';

const THUMB_SIZE = 28;
const ACCESSIBILITY_STEP_COUNT = 20;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type SliderProps = {
  label: string;
  /** Written on the UI thread during a drag, without a React commit. */
  value: SharedValue<number>;
  minimum: number;
  maximum: number;
  /** Omit for a continuous slider. */
  step?: number;
  color?: ForegroundColor;
  /** How a screen reader speaks a value. */
  formatValue: (value: number) => string;
  onSlideStart?: () => void;
  /** Called when a drag ends or a screen reader changes the value. */
  onSlideEnd?: (value: number) => void;
};

export function Slider(props: SliderProps): ReactElement {
  const {
    label,
    value,
    minimum,
    maximum,
    step = 0,
    color = 'information',
    formatValue,
    onSlideStart,
    onSlideEnd,
  } = props;
  const { width, onLayout } = useMeasuredSize();
  const [settledValue, setSettledValue] = useState(() => value.get());
  const range = maximum - minimum;
  const travel = Math.max(1, width - THUMB_SIZE);

  function snapValue(rawValue: number): number {
    'worklet';
    const steppedValue = step > 0 ? minimum + Math.round((rawValue - minimum) / step) * step : rawValue;
    return clamp(steppedValue, minimum, maximum);
  }

  function moveThumb({ x }: { x: number }): void {
    'worklet';
    value.set(snapValue(minimum + ((x - THUMB_SIZE / 2) / travel) * range));
  }

  function settleValue(finalValue: number): void {
    setSettledValue(finalValue);
    onSlideEnd?.(finalValue);
  }

  function onAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const nextValue = snapValue(value.get() + direction * Math.max(step, range / ACCESSIBILITY_STEP_COUNT));
    onSlideStart?.();
    value.set(nextValue);
    settleValue(nextValue);
  }

  const pan = Gesture.Pan()
    .minDistance(0)
    .onBegin((event) => {
      if (onSlideStart) scheduleOnRN(onSlideStart);
      moveThumb(event);
    })
    .onUpdate(moveThumb)
    .onFinalize(() => scheduleOnRN(settleValue, value.get()));

  const fillStyle = useAnimatedStyle(() => ({
    width: THUMB_SIZE + clamp((value.get() - minimum) / range, 0, 1) * travel,
  }));

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        // React Native gives role="slider" no trait on iOS, so VoiceOver could not change the value.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(((settledValue - minimum) / range) * 100)}
        aria-valuetext={formatValue(settledValue)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={onAccessibilityAction}
        onLayout={onLayout}
        style={styles.slider}
      >
        <View style={styles.track}>
          <Animated.View style={[styles.fill, { backgroundColor: colors.foreground[color] }, fillStyle]}>
            <View style={styles.thumb} />
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { alignSelf: 'stretch', justifyContent: 'center', height: sizes.touchTarget },
  track: { borderRadius: radii.pill, backgroundColor: colors.background.selected, pointerEvents: 'none' },
  fill: { alignItems: 'flex-end', justifyContent: 'center', height: 10, borderRadius: radii.pill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.foreground.default,
  },
});
