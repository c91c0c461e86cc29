import {
  colors,
  Entrance,
  radii,
  ScrollArea,
  sizes,
  spacing,
  useBottomPadding,
  useIsOverlayOpen,
  useLayout,
} from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Mascot } from '../../../components/Mascot';

type FeedbackPanelProps = { isCorrect: boolean; footer: ReactNode; onLayout: () => void; children: ReactNode };

/** Takes the bottom of the window from the `Screen` that it follows. */
export function FeedbackPanel({ isCorrect, footer, onLayout, children }: FeedbackPanelProps): ReactElement {
  const paddingBottom = useBottomPadding();
  const isOverlayOpen = useIsOverlayOpen();
  const { isCompact } = useLayout();
  return (
    <View aria-hidden={isOverlayOpen} collapsable={false} onLayout={onLayout} style={[styles.panel, { paddingBottom }]}>
      {!isCompact && (
        <Entrance style={styles.mascot}>
          <Mascot pose={isCorrect ? 'cheer' : 'think'} size={104} />
        </Entrance>
      )}
      <ScrollArea>{children}</ScrollArea>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignSelf: 'center',
    gap: spacing.x3,
    width: '100%',
    maxWidth: sizes.column,
    maxHeight: '52%',
    padding: spacing.screenEdge,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background.card,
  },
  mascot: { position: 'absolute', top: -48, right: spacing.x4, pointerEvents: 'none' },
});
