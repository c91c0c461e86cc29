import { createContext, useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type ScrollView,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { useLayout } from '../hooks/useLayout';
import { colors } from '../tokens/colors';
import { sizes, spacing } from '../tokens/metrics';
import { Backdrop, type BackdropGlow } from './Backdrop';
import { Confetti } from './Confetti';
import { DoubleTapGuard } from './DoubleTapGuard';
import { EdgeFade } from './EdgeFade';
import { useIsOverlayOpen } from './Overlay';
import { ScrollArea } from './ScrollArea';

/** The height of a bar that floats over the bottom of the screens inside it. */
export const FloatingBarHeightContext = createContext(0);

type ContentWidth = 'column' | 'page';

/** The padding and width of a screen's content, for the `contentContainerStyle` of a virtualized list. */
export function useScreenContentStyle(width: ContentWidth = 'column'): StyleProp<ViewStyle> {
  const paddingBottom = useBottomPadding() + useContext(FloatingBarHeightContext) + spacing.x2;
  return [styles.bounds, styles.content, { maxWidth: sizes[width], paddingBottom }];
}

type ScreenProps = {
  /** Stays above the scrolling content, while `isHeaderPinned`. */
  header?: ReactNode;
  /** Stays under the scrolling content, and above the keyboard, while `isFooterPinned`. */
  footer?: ReactNode;
  /** `page` is for layouts that use several columns on a tablet. */
  width?: ContentWidth;
  glow?: BackdropGlow;
  hasConfetti?: boolean;
  /** False when the child is a virtualized list or lays itself out. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
};

/** The root of a screen: background, safe areas, keyboard avoidance and content width. */
export function Screen(props: ScreenProps): ReactElement {
  const {
    header,
    footer,
    width = 'column',
    glow = 'corner',
    hasConfetti,
    isScrollable = true,
    scrollRef,
    children,
  } = props;
  const insets = useSafeAreaInsets();
  const footerPadding = useBottomPadding() + useContext(FloatingBarHeightContext);
  const contentStyle = useScreenContentStyle(width);
  const isOverlayOpen = useIsOverlayOpen();
  const { isHeaderPinned, isFooterPinned } = useLayout();
  const hasPinnedHeader = Boolean(header) && (isHeaderPinned || !isScrollable);
  const hasPinnedFooter = Boolean(footer) && (isFooterPinned || !isScrollable);
  const safeAreaStyle = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  const guardedFooter = footer && (
    <View style={styles.footer}>
      {footer}
      <DoubleTapGuard />
    </View>
  );

  return (
    // A collapsable view detaches and reattaches its native children whenever aria-hidden changes.
    <View aria-hidden={isOverlayOpen} collapsable={false} style={styles.screen}>
      <Backdrop glow={glow} />
      {hasConfetti && <Confetti />}
      <KeyboardAvoidingView behavior="padding" style={[styles.body, safeAreaStyle]}>
        {hasPinnedHeader && <View style={[styles.bounds, styles.header, { maxWidth: sizes[width] }]}>{header}</View>}
        {isScrollable ? (
          <ScrollArea
            ref={scrollRef}
            refreshControl={props.refreshControl}
            contentContainerStyle={[contentStyle, hasPinnedFooter && styles.contentAboveFooter]}
          >
            {!hasPinnedHeader && header}
            {children}
            {!hasPinnedFooter && guardedFooter}
          </ScrollArea>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
        {hasPinnedFooter && <EdgeFade background="page" />}
        {hasPinnedFooter && (
          <View style={[styles.bounds, styles.pinnedFooter, { paddingBottom: footerPadding }]}>{guardedFooter}</View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background.page },
  body: { flex: 1 },
  bounds: { alignSelf: 'center', width: '100%', paddingHorizontal: spacing.screenEdge },
  header: { paddingVertical: spacing.x2 },
  content: { flexGrow: 1, gap: spacing.x3, paddingTop: spacing.x1 },
  contentAboveFooter: { paddingBottom: spacing.x4 },
  footer: { gap: spacing.x2, marginTop: 'auto', paddingTop: spacing.x1 },
  pinnedFooter: { maxWidth: sizes.column, backgroundColor: colors.background.page },
});
