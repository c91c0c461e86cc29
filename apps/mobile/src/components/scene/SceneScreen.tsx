import {
  colors,
  EdgeFade,
  radii,
  Row,
  spacing,
  Stack,
  useBottomPadding,
  useIsOverlayOpen,
  useLayout,
  useMeasuredSize,
  type Size,
} from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from '../BackButton';

const SIDE_PANEL_WIDTH = 400;

type SceneScreenProps = {
  /** Draws the scene, once its size is known. */
  renderScene: (size: Size) => ReactNode;
  /** Float at the top, opposite the back button. */
  actions?: ReactNode;
  /** Float over the bottom of the scene. */
  controls?: ReactNode;
  /** Stays visible under the panel's scrolling content. */
  panelFooter?: ReactNode;
  /** A fixed share of the screen's height keeps the scene still when the panel's content changes. */
  panelHeightFraction?: number;
  /** The panel scrolls back to its top when this changes. */
  panelKey?: string;
  refreshControl?: ScrollViewProps['refreshControl'];
  /** The content of the detail panel: under the scene in portrait, beside it in landscape. */
  children?: ReactNode;
};

/** A full-screen scene with floating controls and an optional detail panel. */
export function SceneScreen(props: SceneScreenProps): ReactElement {
  const { renderScene, actions, controls, panelFooter, panelHeightFraction, refreshControl, children } = props;
  const { isLandscape, height: screenHeight } = useLayout();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const isOverlayOpen = useIsOverlayOpen();
  const { width, height, onLayout } = useMeasuredSize();
  const hasBottomPanel = Boolean(children) && !isLandscape;
  const panelStyle = isLandscape
    ? [styles.sidePanel, { paddingTop: insets.top }]
    : [styles.bottomPanel, panelHeightFraction ? { height: screenHeight * panelHeightFraction } : styles.fittedPanel];

  return (
    // A collapsable view detaches and reattaches its native children whenever aria-hidden changes.
    <View aria-hidden={isOverlayOpen} collapsable={false} style={[styles.screen, isLandscape && styles.landscape]}>
      <View onLayout={onLayout} testID="scene" style={[styles.scene, hasBottomPanel && styles.sceneBehindPanel]}>
        <View style={StyleSheet.absoluteFill}>{width > 0 && renderScene({ width, height })}</View>
        <Row justify="space-between" style={[styles.floating, { paddingTop: insets.top + spacing.x2 }]}>
          <BackButton />
          <Row gap="x2" style={styles.actions}>
            {actions}
          </Row>
        </Row>
        <Stack
          gap="x2"
          style={[styles.floating, { paddingBottom: hasBottomPanel ? radii.sheet + spacing.x3 : paddingBottom }]}
        >
          {controls}
        </Stack>
      </View>
      {children && (
        <View style={[styles.panel, panelStyle, { paddingBottom }]}>
          <ScrollView key={props.panelKey} refreshControl={refreshControl} contentContainerStyle={styles.panelContent}>
            {children}
          </ScrollView>
          <EdgeFade background="card" />
          {panelFooter && <Stack style={styles.panelFooter}>{panelFooter}</Stack>}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background.page },
  landscape: { flexDirection: 'row' },
  scene: { flex: 1, justifyContent: 'space-between', overflow: 'hidden' },
  sceneBehindPanel: { marginBottom: -radii.sheet },
  floating: { paddingHorizontal: spacing.screenEdge, pointerEvents: 'box-none' },
  actions: { flexShrink: 1 },
  panel: { overflow: 'hidden', backgroundColor: colors.background.card },
  bottomPanel: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  fittedPanel: { maxHeight: '46%' },
  sidePanel: { width: SIDE_PANEL_WIDTH },
  panelContent: { gap: spacing.x3, paddingHorizontal: spacing.screenEdge, paddingVertical: spacing.x4 },
  panelFooter: { paddingHorizontal: spacing.screenEdge },
});
