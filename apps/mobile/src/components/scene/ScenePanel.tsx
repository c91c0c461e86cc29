import { colors, EdgeFade, radii, sizes, spacing, Stack, useBottomPadding, useLayout } from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ExpandablePanel } from './ExpandablePanel';

const SIDE_PANEL_WIDTH = 400;

export type ScenePanelProps = {
  /** Stays visible under the panel's scrolling content. */
  panelFooter?: ReactNode;
  /** A fixed share of the screen's height keeps the scene still when the panel's content changes. */
  panelHeightFraction?: number;
  /** On a phone, gives a panel with a `panelHeightFraction` a handle, which covers the middle of its first row. */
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
  const { isWide, isLandscape, height: screenHeight } = useLayout();
  const insets = useSafeAreaInsets();
  const panelStyle = [styles.panel, { paddingBottom: useBottomPadding() }];
  const height = panelHeightFraction && screenHeight * panelHeightFraction;
  const hasHandle = isPanelExpandable && !isWide && height !== undefined;

  const content = (
    <>
      <ScrollView
        key={panelKey}
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, hasHandle && styles.contentUnderHandle]}
      >
        {children}
      </ScrollView>
      <EdgeFade background="card" />
      {panelFooter && <Stack style={styles.footer}>{panelFooter}</Stack>}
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
    ? [styles.sidePanel, { paddingTop: insets.top }]
    : [styles.bottomPanel, height ? { height } : styles.fittedPanel];
  return <View style={[panelStyle, positionStyle]}>{content}</View>;
}

const styles = StyleSheet.create({
  panel: { overflow: 'hidden', backgroundColor: colors.background.card },
  bottomPanel: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  fittedPanel: { maxHeight: '46%' },
  sidePanel: { width: SIDE_PANEL_WIDTH },
  content: { gap: spacing.x3, paddingHorizontal: spacing.screenEdge, paddingVertical: spacing.x4 },
  contentUnderHandle: { paddingTop: 0 },
  footer: { alignSelf: 'center', width: '100%', maxWidth: sizes.column, paddingHorizontal: spacing.screenEdge },
});
