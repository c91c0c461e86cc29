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
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { sceneMessages as messages } from './scene.messages';
import { useSceneTopInset } from './useSceneTopInset';

const DRAG_THRESHOLD = 12;
const CARET_SIZE = 24;

/** Large text leaves most of a collapsed panel out of view, so there the handle is a caret that invites a tap. */
function PanelHandle({ isExpanded, isPressed }: { isExpanded: boolean; isPressed: boolean }): ReactElement {
  if (!useLayout().isLargeText) return <View style={[styles.handle, isPressed && styles.pressedHandle]} />;
  return (
    <View style={{ transform: [{ rotate: isExpanded ? '90deg' : '-90deg' }] }}>
      <CaretRightIcon size={CARET_SIZE} weight="bold" color={colors.foreground[isPressed ? 'default' : 'muted']} />
    </View>
  );
}

type ExpandablePanelProps = { collapsedHeight: number; style: StyleProp<ViewStyle>; children: ReactNode };

/** A bottom panel whose handle, tapped or dragged, raises it over the scene. The scene keeps its size. */
export function ExpandablePanel({ collapsedHeight, style, children }: ExpandablePanelProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const { height: screenHeight, isLargeText } = useLayout();
  const paddingTop = isLargeText ? CARET_SIZE : spacing.x4;
  const expandedHeight = screenHeight - useSceneTopInset() - spacing.x1;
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
      <Animated.View style={[style, styles.panel, { paddingTop }, heightStyle]}>
        <GestureDetector gesture={drag}>
          <Pressable
            role="button"
            aria-label={isExpanded ? messages.collapsePanel : messages.expandPanel}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.handleTarget}
          >
            {({ pressed }) => <PanelHandle isExpanded={isExpanded} isPressed={pressed} />}
          </Pressable>
        </GestureDetector>
        {children}
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', right: 0, bottom: 0, left: 0 },
  // The target overlaps the panel's heading, so that it takes no height from the content.
  handleTarget: {
    position: 'absolute',
    top: 0,
    zIndex: 1,
    alignSelf: 'center',
    alignItems: 'center',
    width: sizes.button,
    height: sizes.touchTarget,
  },
  handle: {
    width: 36,
    height: 4,
    marginTop: spacing.x2,
    borderRadius: radii.pill,
    backgroundColor: colors.stroke.control,
  },
  pressedHandle: { backgroundColor: colors.foreground.default },
});
