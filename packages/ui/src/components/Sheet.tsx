import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { useEasedValue } from '../hooks/useEasedValue';
import { useLayout } from '../hooks/useLayout';
import { useIsReducedMotion } from '../hooks/useUiPreferences';
import { colors } from '../tokens/colors';
import { radii, sizes, spacing } from '../tokens/metrics';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { PanelScrollArea } from './PanelScrollArea';
import { Row, Stack } from './Stack';
import { Text } from './Text';

const ENTRY_OFFSET = 160;
const DISMISS_OFFSET = 80;

type SheetProps = {
  title: string;
  closeLabel: string;
  onClose: () => void;
  /** An `IconButton` beside the close button. */
  headerAction?: ReactNode;
  /** Buttons that stay visible under the scrolling content, while `isFooterPinned`. */
  footer?: ReactNode;
  children: ReactNode;
};

/** A bottom sheet as high as its content. It is open while it is mounted; render it after `Screen`, as its sibling. */
export function Sheet({ title, closeLabel, onClose, headerAction, footer, children }: SheetProps): ReactElement {
  useAnnouncement(title);
  const { isLargeText, isFooterPinned } = useLayout();
  const paddingBottom = useBottomPadding();
  const offset = useEasedValue(0, { initialValue: useIsReducedMotion() ? 0 : ENTRY_OFFSET });
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const drag = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_OFFSET) scheduleOnRN(onClose);
      else offset.set(withTiming(0));
    });
  const heading = (
    <Text variant="title" role="heading">
      {title}
    </Text>
  );

  return (
    <Overlay position="flex-end" onBackPress={onClose}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.sheet, { paddingBottom }, offsetStyle]}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            <Row gap="x2">
              <Stack isFlexible>{!isLargeText && heading}</Stack>
              {headerAction}
              <IconButton icon={XIcon} label={closeLabel} onPress={onClose} />
            </Row>
          </View>
        </GestureDetector>
        <PanelScrollArea contentContainerStyle={styles.content}>
          {isLargeText && heading}
          {children}
          {!isFooterPinned && footer}
        </PanelScrollArea>
        {isFooterPinned && footer && <Stack style={styles.footer}>{footer}</Stack>}
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.column,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background.card,
  },
  header: { gap: spacing.x1, paddingHorizontal: spacing.screenEdge, paddingVertical: spacing.x2 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.stroke.control,
  },
  content: { gap: spacing.x3, paddingHorizontal: spacing.screenEdge, paddingBottom: spacing.x4 },
  footer: { paddingHorizontal: spacing.screenEdge },
});
