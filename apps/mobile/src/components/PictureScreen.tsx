import {
  colors,
  EdgeFade,
  radii,
  Row,
  Screen,
  ScrollArea,
  sizes,
  spacing,
  Stack,
  useBottomPadding,
  useIsOverlayOpen,
  useLayout,
  type Size,
} from '@orbitling/ui';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitScene, getTopCrop } from './picture-layout.rules';

const HEADER_HEIGHT = sizes.touchTarget + 2 * spacing.x2;
const LANDSCAPE_CHROME_HEIGHT = 220;
const PORTRAIT_PICTURE_FRACTION = 0.52;
/** The width of the footer's buttons. */
const TABLET_TEXT_WIDTH = sizes.column - 2 * spacing.screenEdge;
const HEADER_SHADE = [`${colors.background.page}B3`, `${colors.background.page}00`] as const;

type PictureScreenProps = {
  /** Draws a scene picture at the given size. */
  renderPicture: (size: Size) => ReactNode;
  header?: ReactNode;
  footer: ReactNode;
  /** A new value starts the content again from the top. */
  contentKey?: string | number;
  children: ReactNode;
};

/** A large picture with text: edge to edge under a floating header on a phone, and a card where height is scarce or on a tablet. */
export function PictureScreen(props: PictureScreenProps): ReactElement {
  return useLayout().isWide ? <TabletLayout {...props} /> : <PhoneLayout {...props} />;
}

function PhoneLayout({ renderPicture, header, footer, contentKey, children }: PictureScreenProps): ReactElement {
  const { width, isShort, isLargeText, isFooterPinned } = useLayout();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const isOverlayOpen = useIsOverlayOpen();
  // With little height the text would scroll under a floating header, so the header stands above a card.
  const isCard = isShort || isLargeText;
  const headerHeight = insets.top + HEADER_HEIGHT;
  const pictureSize = fitScene({ width: isCard ? width - 2 * spacing.screenEdge : width, height: Infinity });
  const topCrop = getTopCrop(pictureSize, isCard ? 0 : headerHeight);
  const frameStyle = isCard ? styles.pictureCard : styles.phonePicture;
  const paddedFooter = (
    <Stack gap="x2" style={[styles.phoneFooter, { paddingBottom }]}>
      {footer}
    </Stack>
  );
  return (
    <View aria-hidden={isOverlayOpen} collapsable={false} style={styles.phone}>
      {header && (
        <LinearGradient
          colors={HEADER_SHADE}
          style={[styles.header, !isCard && styles.floatingHeader, { paddingTop: insets.top + spacing.x2 }]}
        >
          {header}
        </LinearGradient>
      )}
      <ScrollArea key={contentKey} bounces={false}>
        <View style={frameStyle}>
          <View style={{ marginTop: -topCrop }}>{renderPicture(pictureSize)}</View>
        </View>
        <Stack style={[styles.phoneText, isShort && styles.shortText]}>{children}</Stack>
        {!isFooterPinned && paddedFooter}
      </ScrollArea>
      <EdgeFade background="page" />
      {isFooterPinned && paddedFooter}
    </View>
  );
}

function TabletLayout({ renderPicture, header, footer, contentKey, children }: PictureScreenProps): ReactElement {
  const { width, height, fontScale, isLandscape } = useLayout();
  const bounds = isLandscape
    ? { width: Math.min(width, sizes.page) / 2, height: height - LANDSCAPE_CHROME_HEIGHT }
    : { width: TABLET_TEXT_WIDTH, height: height * PORTRAIT_PICTURE_FRACTION };
  const picture = (
    <View style={[styles.tabletPicture, isLandscape && styles.landscapePicture]}>
      {renderPicture(fitScene(bounds))}
    </View>
  );
  // Enlarged text can change its height during a drag, which would move centered controls.
  const isCentered = fontScale === 1;
  return (
    <Screen width="page" header={header} footer={footer} isScrollable={false}>
      <Row key={contentKey} gap="x10" align="stretch" isFlexible style={styles.tabletColumns}>
        {isLandscape && <View style={isCentered && styles.centered}>{picture}</View>}
        <ScrollArea
          style={styles.tabletScroll}
          contentContainerStyle={[styles.tabletText, isCentered && styles.centered]}
        >
          {!isLandscape && picture}
          {children}
        </ScrollArea>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  phone: { flex: 1, zIndex: 0, backgroundColor: colors.background.page },
  header: { paddingHorizontal: spacing.screenEdge, paddingBottom: spacing.x2 },
  floatingHeader: { position: 'absolute', zIndex: 1, left: 0, right: 0 },
  phonePicture: { overflow: 'hidden', borderBottomLeftRadius: radii.sheet, borderBottomRightRadius: radii.sheet },
  pictureCard: { alignSelf: 'center', overflow: 'hidden', borderRadius: radii.card },
  phoneText: { paddingHorizontal: spacing.screenEdge, paddingVertical: spacing.x4 },
  shortText: { paddingTop: spacing.x2 },
  phoneFooter: { paddingHorizontal: spacing.screenEdge, paddingTop: spacing.x1 },
  tabletColumns: {
    alignSelf: 'center',
    overflow: 'hidden',
    width: '100%',
    maxWidth: sizes.page,
    paddingHorizontal: spacing.screenEdge,
  },
  tabletPicture: { alignSelf: 'center', overflow: 'hidden', borderRadius: radii.sheet },
  // A tall footer crops the top of the picture, which holds no subject.
  landscapePicture: { flexShrink: 1, justifyContent: 'flex-end', marginBottom: spacing.x4 },
  tabletScroll: { flex: 1 },
  tabletText: {
    flexGrow: 1,
    alignSelf: 'center',
    gap: spacing.x4,
    width: '100%',
    maxWidth: TABLET_TEXT_WIDTH,
    paddingBottom: spacing.x4,
  },
  centered: { justifyContent: 'center' },
});
