import { colors, radii, Text } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Illustration } from '../../../components/Illustration';
import { surfaceWalkMessages as messages } from '../surface-walk.messages';

const BUTTON_SIZE = 88;

/** A gesture, because a `Pressable` receives no touch while another finger drives the pad. */
export function JumpButton({ onJump }: { onJump: () => void }): ReactElement {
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
        style={[styles.button, pressStyle]}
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
    minWidth: BUTTON_SIZE,
    minHeight: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.background.raised,
  },
});
