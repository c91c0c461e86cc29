import { sizes, Stack, useLayout } from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

/** Puts `heading` above the content, or beside it in landscape, where there is no height for both. */
export function ResultLayout({ heading, children }: { heading: ReactNode; children: ReactNode }): ReactElement {
  const { isWide, isLandscape } = useLayout();
  return (
    <Stack gap="x5" align="center" style={[isWide && styles.centered, isLandscape && styles.landscape]}>
      <Stack isFlexible={isLandscape}>{heading}</Stack>
      <Stack style={styles.content}>{children}</Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
  landscape: { flexDirection: 'row' },
  content: { width: '100%', maxWidth: sizes.column },
});
