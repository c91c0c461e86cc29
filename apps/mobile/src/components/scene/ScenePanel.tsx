import { colors, PanelScrollArea, radii, sizes, spacing, Stack, useBottomPadding, useLayout } from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ExpandablePanel } from './ExpandablePanel';

const SIDE_PANEL_WIDTHS = { regular: 400, largeText: 520 };
const MAX_FITTED_FRACTION = 0.46;
/** In points at the default font scale. A lower panel of large text has no room for a pinned footer. */
const MIN_HEIGHT_WITH_FOOTER = 220;

export type ScenePanelProps = {
  /** Stays visible under the panel's scrolling content. With large text on a phone it may follow the content. */
  panelFooter?: ReactNode;
  /** For a low footer that controls the scene. */
  isFooterAlwaysPinned?: boolean;
  /** A fixed share of the screen's height keeps the scene still when the panel's content changes. */
  panelHeightFraction?: number;
  /** On a phone, adds a handle over the middle of the first row. With large text every bottom panel has one. */
  isPanelExpandable?: boolean;
  /** The panel scrolls back to its top when this changes. */
  panelKey?: string;
  refreshControl?: ScrollViewProps['refreshControl'];
  /** The content of the detail panel. */
  children?: ReactNode;
};

/** The detail panel of a `SceneScreen`: under the scene in portrait, beside it in landscape. */
export function ScenePanel(props: ScenePanelProps): ReactElement {
  const { panelFooter, panelHeightFraction, isPanelExpandable, panelKey, refreshControl, children } = props;
  const { isWide, isLandscape, isLargeText, fontScale, height: screenHeight } = useLayout();
  const insets = useSafeAreaInsets();
  const panelStyle = [styles.panel, { paddingBottom: useBottomPadding() }];
  const height = screenHeight * (panelHeightFraction ?? MAX_FITTED_FRACTION);
  const hasHandle = isLargeText ? !isLandscape : isPanelExpandable && !isWide;
  const hasRoomForFooter = !isLargeText || isWide || height / fontScale >= MIN_HEIGHT_WITH_FOOTER;
  const isFooterPinned = hasRoomForFooter || props.isFooterAlwaysPinned;

  const content = (
    <>
      <PanelScrollArea
        key={panelKey}
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, hasHandle && styles.contentUnderHandle]}
      >
        {children}
        {!isFooterPinned && panelFooter}
      </PanelScrollArea>
      {isFooterPinned && panelFooter && <Stack style={styles.footer}>{panelFooter}</Stack>}
    </>
  );

  if (hasHandle) {
    return (
      <ExpandablePanel collapsedHeight={height} style={[panelStyle, styles.bottomPanel]}>
        {content}
      </ExpandablePanel>
    );
  }
  const positionStyle = isLandscape
    ? { width: SIDE_PANEL_WIDTHS[isLargeText ? 'largeText' : 'regular'], paddingTop: insets.top }
    : [styles.bottomPanel, panelHeightFraction ? { height } : { maxHeight: height }];
  return <View style={[panelStyle, positionStyle]}>{content}</View>;
}

const styles = StyleSheet.create({
  panel: { overflow: 'hidden', backgroundColor: colors.background.card },
  bottomPanel: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  content: { gap: spacing.x3, paddingHorizontal: spacing.screenEdge, paddingVertical: spacing.x4 },
  contentUnderHandle: { paddingTop: 0 },
  footer: { alignSelf: 'center', width: '100%', maxWidth: sizes.column, paddingHorizontal: spacing.screenEdge },
});
