import { colors, radii, Text, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Illustration } from '../../../components/Illustration';
import { surfaceWalkMessages as messages } from '../surface-walk.messages';

/** Points. The label grows with the font scale, and the margin around it does not. */
const LABEL_WIDTH = 44;
const LABEL_MARGIN = 22;

/** A gesture, because a `Pressable` receives no touch while another finger drives the pad. */
export function JumpButton({ onJump }: { onJump: () => void }): ReactElement {
  const diameter = LABEL_WIDTH * useLayout().fontScale + 2 * LABEL_MARGIN;
  const isPressed = useSharedValue(false);
  const tap = Gesture.Tap()
    .onBegin(() => {
      isPressed.set(true);
      scheduleOnRN(onJump);
    })
    .onFinalize(() => isPressed.set(false));
  const pressStyle = useAnimatedStyle(() => ({
    backgroundColor: isPressed.get() ? colors.background.primaryPressed : colors.background.primary,
  }));

  return (
    <GestureDetector gesture={tap}>
      <Animated.View
        accessible
        role="button"
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={onJump}
        style={[styles.button, { width: diameter, height: diameter }, pressStyle]}
      >
        <Illustration asset="surface-objects/jumper" size={36} />
        <Text variant="heading" color="onPrimary">
          {messages.jump}
        </Text>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.background.raised,
  },
});
