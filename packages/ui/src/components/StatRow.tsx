import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { colors } from '../tokens/colors';
import { radii, spacing } from '../tokens/metrics';
import { Row, Stack } from './Stack';
import { Text } from './Text';

/** `value` is an element when it is an `AnimatedText`. */
export type Stat = { value: string | ReactElement; label: string };

/** Two or three figures side by side. They wrap when they do not fit. */
export function StatRow({ stats }: { stats: readonly Stat[] }): ReactElement {
  const { isLargeText } = useLayout();
  return (
    <Row gap="x2" align="stretch" isWrapping>
      {stats.map(({ value, label }) => (
        <Stack
          key={label}
          // iOS names a group by its children's labels, which leaves out the value of an AnimatedText.
          accessible={typeof value === 'string'}
          gap="x0_5"
          style={[styles.tile, typeof value !== 'string' && styles.fixedTile, isLargeText && styles.fullTile]}
        >
          {typeof value === 'string' ? <Text variant="heading">{value}</Text> : value}
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    padding: spacing.x3,
    borderRadius: radii.button,
    backgroundColor: colors.background.raised,
  },
  fixedTile: { width: '30%' },
  fullTile: { width: '100%' },
});
