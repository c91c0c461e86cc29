import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { interpolateColor, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useFeedback, useIsReducedMotion, type FeedbackKind } from '../hooks/useUiPreferences';
import { surfaces, type Surface } from '../tokens/colors';
import { durationsMs } from '../tokens/metrics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SHRINK = 0.02;

type PressableSurfaceProps = Omit<PressableProps, 'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut'> & {
  onPress: () => void;
  surface?: Surface;
  /** `null` when `onPress` plays its own feedback. */
  feedback?: FeedbackKind | null;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The base of every control: its fill changes and it shrinks slightly while pressed. */
export function PressableSurface({
  onPress,
  surface = 'card',
  feedback = 'tap',
  style,
  ...props
}: PressableSurfaceProps): ReactElement {
  const playFeedback = useFeedback();
  const shrink = useIsReducedMotion() ? 0 : PRESSED_SHRINK;
  const pressProgress = useSharedValue(0);
  const { rest, pressed } = surfaces[surface];
  const pressStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(pressProgress.get(), [0, 1], [rest, pressed]),
    transform: [{ scale: 1 - pressProgress.get() * shrink }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: durationsMs.press / 2 }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: durationsMs.press }))}
      onPress={() => {
        if (feedback) playFeedback(feedback);
        onPress();
      }}
      style={[style, pressStyle]}
    />
  );
}
