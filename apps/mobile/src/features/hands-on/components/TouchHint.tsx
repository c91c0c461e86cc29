import { useOscillation } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Illustration } from '../../../components/Illustration';
import { interpolateValue } from '../../../platform/interpolation.rules';
import type { HandsOnScene } from '../hands-on.types';

const HAND_SIZE = 48;
const FINGERTIP_X = 17;
const TAP_DISTANCE = 12;
const PERIODS_MS = { drag: 2400, tap: 1000 };

type TouchHintProps = HandsOnScene['hint'] & {
  /** Points per drawing unit. */
  scale: number;
};

/** A hand that demonstrates the scene's gesture. Under reduced motion it rests on what to touch. */
export function TouchHint({ from, to, scale }: TouchHintProps): ReactElement {
  const progress = useOscillation(to ? PERIODS_MS.drag : PERIODS_MS.tap);
  const end = to ?? { x: from.x, y: from.y + TAP_DISTANCE };
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: interpolateValue(from.x, end.x, progress.get()) * scale },
      { translateY: interpolateValue(from.y, end.y, progress.get()) * scale },
    ],
  }));
  return (
    <Animated.View testID="touch-hint" style={[styles.hand, positionStyle]}>
      <Illustration asset="hands-on/pointing-hand" size={HAND_SIZE} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  hand: { position: 'absolute', top: 0, left: -FINGERTIP_X, pointerEvents: 'none' },
});
