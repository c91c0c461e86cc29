import {
  colors,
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
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from '../BackButton';
import { ScenePanel, type ScenePanelProps } from './ScenePanel';

type SceneScreenProps = ScenePanelProps & {
  /** Draws the scene, once its size is known. */
  renderScene: (size: Size) => ReactNode;
  /** Float at the top, opposite the back button. */
  actions?: ReactNode;
  /** Float over the bottom of the scene. */
  controls?: ReactNode;
};

/** A full-screen scene with floating controls and an optional detail panel. */
export function SceneScreen({ renderScene, actions, controls, ...panelProps }: SceneScreenProps): ReactElement {
  const { isLandscape } = useLayout();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const isOverlayOpen = useIsOverlayOpen();
  const { width, height, onLayout } = useMeasuredSize();
  const hasPanel = Boolean(panelProps.children);
  const hasBottomPanel = hasPanel && !isLandscape;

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
      {hasPanel && <ScenePanel {...panelProps} />}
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
});
