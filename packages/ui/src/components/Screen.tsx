import { createContext, useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { colors } from '../tokens/colors';
import { sizes, spacing } from '../tokens/metrics';
import { Backdrop, type BackdropGlow } from './Backdrop';
import { Confetti } from './Confetti';
import { DoubleTapGuard } from './DoubleTapGuard';
import { EdgeFade } from './EdgeFade';
import { useIsOverlayOpen } from './Overlay';

/** The height of a bar that floats over the bottom of the screens inside it. */
export const FloatingBarHeightContext = createContext(0);

type ContentWidth = 'column' | 'page';

/** The padding and width of a screen's content, for the `contentContainerStyle` of a virtualized list. */
export function useScreenContentStyle(width: ContentWidth = 'column'): StyleProp<ViewStyle> {
  const paddingBottom = useBottomPadding() + useContext(FloatingBarHeightContext) + spacing.x2;
  return [styles.bounds, styles.content, { maxWidth: sizes[width], paddingBottom }];
}

type ScreenProps = {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays under the scrolling content, and above the keyboard. */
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
  const safeAreaStyle = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };

  return (
    // A collapsable view detaches and reattaches its native children whenever aria-hidden changes.
    <View aria-hidden={isOverlayOpen} collapsable={false} style={styles.screen}>
      <Backdrop glow={glow} />
      {hasConfetti && <Confetti />}
      <KeyboardAvoidingView behavior="padding" style={[styles.body, safeAreaStyle]}>
        {header && <View style={[styles.bounds, styles.header, { maxWidth: sizes[width] }]}>{header}</View>}
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            refreshControl={props.refreshControl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[contentStyle, Boolean(footer) && styles.contentAboveFooter]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
        {footer && <EdgeFade background="page" />}
        {footer && (
          <View style={[styles.bounds, styles.footer, { paddingBottom: footerPadding }]}>
            {footer}
            <DoubleTapGuard />
          </View>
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
  footer: { maxWidth: sizes.column, gap: spacing.x2, paddingTop: spacing.x1, backgroundColor: colors.background.page },
});
