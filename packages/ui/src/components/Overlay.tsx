import { createContext, useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { useEasedValue } from '../hooks/useEasedValue';
import { colors } from '../tokens/colors';
import { durationsMs, spacing } from '../tokens/metrics';
import { DoubleTapGuard } from './DoubleTapGuard';

/** False inside a screen that another screen covers. Its overlay stays mounted, and must not act on the one above. */
export const IsScreenFocusedContext = createContext(true);

const useOverlayCount = create<number>(() => 0);

/** True while a sheet or dialog is open. What lies beneath it hides from screen readers. */
export function useIsOverlayOpen(): boolean {
  return useOverlayCount((count) => count > 0);
}

type OverlayProps = { position: 'center' | 'flex-end'; onBackPress: () => void; children: ReactNode };

/**
 * Covers its parent, so it is rendered beside a screen's root view, not inside the scrolling content. It is not a
 * native Modal, because iOS cannot present a share sheet, a store sheet or a second Modal while one is closing.
 */
export function Overlay({ position, onBackPress, children }: OverlayProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isScreenFocused = useContext(IsScreenFocusedContext);
  const opacity = useEasedValue(1, { initialValue: 0, durationMs: durationsMs.press });
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isScreenFocused) return;
    useOverlayCount.setState((count) => count + 1);
    return () => useOverlayCount.setState((count) => count - 1);
  }, [isScreenFocused]);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isScreenFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBackPress();
      return true;
    });
    return () => subscription.remove();
  }, [isScreenFocused, onBackPress]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, fadeStyle]}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.content, { justifyContent: position, paddingTop: insets.top + spacing.x4 }]}
      >
        {children}
      </KeyboardAvoidingView>
      <DoubleTapGuard />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrim: { overflow: 'hidden', backgroundColor: colors.background.scrim },
  content: { flex: 1, alignItems: 'center' },
});
