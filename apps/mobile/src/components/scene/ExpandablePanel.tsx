import {
  colors,
  durationsMs,
  radii,
  sizes,
  spacing,
  useEasedValue,
  useIsReducedMotion,
  useLayout,
} from '@orbitling/ui';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { sceneMessages as messages } from './scene.messages';
import { useSceneTopInset } from './useSceneTopInset';

const DRAG_THRESHOLD = 12;

type ExpandablePanelProps = { collapsedHeight: number; style: StyleProp<ViewStyle>; children: ReactNode };

/** A bottom panel whose handle, tapped or dragged, raises it over the scene. The scene keeps its size. */
export function ExpandablePanel({ collapsedHeight, style, children }: ExpandablePanelProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const expandedHeight = useLayout().height - useSceneTopInset() - spacing.x1;
  const height = useEasedValue(isExpanded ? expandedHeight : collapsedHeight, {
    durationMs: useIsReducedMotion() ? 0 : durationsMs.transition,
  });
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onEnd(({ translationY }) => setIsExpanded(translationY < 0));

  return (
    <>
      <View style={{ height: collapsedHeight }} />
      <Animated.View style={[style, styles.panel, heightStyle]}>
        <GestureDetector gesture={drag}>
          <Pressable
            role="button"
            aria-label={isExpanded ? messages.collapsePanel : messages.expandPanel}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.handleTarget}
          >
            {({ pressed }) => <View style={[styles.handle, pressed && styles.pressedHandle]} />}
          </Pressable>
        </GestureDetector>
        {children}
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', right: 0, bottom: 0, left: 0, paddingTop: spacing.x4 },
  // The target overlaps the panel's heading, so that it takes no height from the content.
  handleTarget: {
    position: 'absolute',
    top: 0,
    zIndex: 1,
    alignSelf: 'center',
    alignItems: 'center',
    width: sizes.button,
    height: sizes.touchTarget,
    paddingTop: spacing.x2,
  },
  handle: { width: 36, height: 4, borderRadius: radii.pill, backgroundColor: colors.stroke.control },
  pressedHandle: { backgroundColor: colors.foreground.default },
});
