import { ListGroup, spacing } from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** A `ListGroup` inside a sheet or a panel, whose rows line up with the text around them. */
export function FlushListGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.group}>
      <ListGroup>{children}</ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { marginHorizontal: -spacing.x4 },
});
