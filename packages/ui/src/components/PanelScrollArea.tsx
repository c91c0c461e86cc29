import type { ReactElement } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { spacing } from '../tokens/metrics';
import { EdgeFade } from './EdgeFade';
import { ScrollArea } from './ScrollArea';

/** A scroll view on the card surface that fades its content at the bottom, and at the top once it has scrolled. */
export function PanelScrollArea(props: Omit<ScrollViewProps, 'onScroll'>): ReactElement {
  const offsetY = useSharedValue(0);
  const topFadeStyle = useAnimatedStyle(() => ({ opacity: clamp(offsetY.get() / spacing.x4, 0, 1) }));
  return (
    <View style={styles.frame}>
      <ScrollArea
        {...props}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => offsetY.set(nativeEvent.contentOffset.y)}
      />
      <EdgeFade background="card" />
      <Animated.View style={[styles.topFade, topFadeStyle]}>
        <EdgeFade background="card" />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, flexShrink: 1 },
  topFade: {
    position: 'absolute',
    top: 0,
    width: '100%',
    paddingTop: spacing.x4,
    transform: [{ scaleY: -1 }],
    pointerEvents: 'none',
  },
});
