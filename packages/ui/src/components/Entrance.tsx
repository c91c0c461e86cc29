import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useEasedValue } from '../hooks/useEasedValue';
import { useIsReducedMotion } from '../hooks/useUiPreferences';

const RISE_DISTANCE = 16;

type EntranceProps = { style?: StyleProp<ViewStyle>; children: ReactNode };

/** Fades and lifts its children in when it mounts. Under reduced motion it only fades. */
export function Entrance({ style, children }: EntranceProps): ReactElement {
  const distance = useIsReducedMotion() ? 0 : RISE_DISTANCE;
  const progress = useEasedValue(1, { initialValue: 0 });
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * distance }],
  }));
  return <Animated.View style={[style, entranceStyle]}>{children}</Animated.View>;
}
