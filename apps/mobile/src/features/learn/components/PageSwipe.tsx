import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 16;
const TURN_DISTANCE = 48;

type PageSwipeProps = { isEnabled: boolean; onTurnPage: (direction: 1 | -1) => void; children: ReactNode };

/** Turns the page on a horizontal swipe, and leaves vertical drags to the scroll view inside it. */
export function PageSwipe({ isEnabled, onTurnPage, children }: PageSwipeProps): ReactElement {
  const swipe = Gesture.Pan()
    .enabled(isEnabled)
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-2 * ACTIVATION_DISTANCE, 2 * ACTIVATION_DISTANCE])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= TURN_DISTANCE) onTurnPage(translationX < 0 ? 1 : -1);
    });
  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={styles.page}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
