import { colors, radii, spacing } from '@orbitling/ui';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Point } from '../../../platform/point.rules';
import { getPadInput } from '../controls.rules';
import { surfaceWalkMessages as messages } from '../surface-walk.messages';
import type { WalkerValues } from '../useWalker';
import { IDLE_INPUT } from '../walker.rules';

const PAD_SIZE = 132;
const KNOB_SIZE = 52;
const THUMB_TRAVEL = 52;
const KNOB_TRAVEL = 34;
const ARROW_ROTATIONS = ['0deg', '90deg', '180deg', '270deg'];

/** A thumb stick: up and down walk, left and right turn. */
export function WalkPad({ padInput, pressedKeys }: Pick<WalkerValues, 'padInput' | 'pressedKeys'>): ReactElement {
  const followThumb = ({ x, y }: Point): void => {
    'worklet';
    padInput.set(getPadInput((x - PAD_SIZE / 2) / THUMB_TRAVEL, (y - PAD_SIZE / 2) / THUMB_TRAVEL));
  };
  const drag = Gesture.Pan()
    .minDistance(0)
    .onBegin((event) => {
      pressedKeys.set([]);
      followThumb(event);
    })
    .onUpdate(followThumb)
    .onFinalize(() => padInput.set(IDLE_INPUT));
  const knobStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: padInput.get().turn * KNOB_TRAVEL },
      { translateY: -padInput.get().forward * KNOB_TRAVEL },
    ],
  }));

  return (
    <GestureDetector gesture={drag}>
      <View accessible role="img" aria-label={messages.padLabel} style={styles.pad}>
        {ARROW_ROTATIONS.map((rotate) => (
          <View key={rotate} style={[StyleSheet.absoluteFill, styles.arrow, { transform: [{ rotate }] }]}>
            <CaretLeftIcon size={22} weight="fill" color={colors.foreground.reading} />
          </View>
        ))}
        <Animated.View style={[styles.knob, knobStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: {
    width: PAD_SIZE,
    height: PAD_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: `${colors.background.card}A6`,
  },
  arrow: { justifyContent: 'center', paddingLeft: spacing.x2, pointerEvents: 'none' },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: radii.pill,
    borderWidth: spacing.x1_5,
    borderColor: colors.foreground.default,
    backgroundColor: colors.foreground.reading,
  },
});
