import { Grid, spacing, useLayout } from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

const SIDE_PANEL_COLUMN_COUNT = 3;

type TileStripProps = {
  /** On an upright tablet. Large text halves it. */
  columnCount: number;
  children: ReactNode;
};

/** A row of tiles that scrolls sideways, from edge to edge of a panel. A tablet shows them as a grid. */
export function TileStrip({ columnCount, children }: TileStripProps): ReactElement {
  const { isWide, isLandscape, isLargeText } = useLayout();
  if (isWide) {
    const uprightColumnCount = isLargeText ? Math.ceil(columnCount / 2) : columnCount;
    return (
      <Grid columnCount={isLandscape ? SIDE_PANEL_COLUMN_COUNT : uprightColumnCount} gap="x2">
        {children}
      </Grid>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.screenEdge },
  content: { gap: spacing.x2, paddingHorizontal: spacing.screenEdge },
});
