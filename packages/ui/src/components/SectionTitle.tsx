import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../tokens/metrics';
import { Text } from './Text';

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text variant="title" role="heading" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.x2 },
});
