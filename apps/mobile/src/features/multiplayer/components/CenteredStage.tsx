import { Entrance, spacing } from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

/** Centers its children in the height that a `Screen` has left. */
export function CenteredStage({ children }: { children: ReactNode }): ReactElement {
  return <Entrance style={styles.stage}>{children}</Entrance>;
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.x4, paddingBottom: spacing.x6 },
});
