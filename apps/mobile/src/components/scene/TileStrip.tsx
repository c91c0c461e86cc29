import { spacing } from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/** A row of tiles that scrolls sideways, from edge to edge of a panel. */
export function TileStrip({ children }: { children: ReactNode }): ReactElement {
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
