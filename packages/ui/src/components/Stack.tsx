import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../tokens/metrics';

type StackProps = ViewProps & {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
};

export function Stack({ gap = 'x3', align, justify, isFlexible, style, ...props }: StackProps): ReactElement {
  return (
    <View
      {...props}
      style={[{ gap: spacing[gap], alignItems: align, justifyContent: justify }, isFlexible && styles.flexible, style]}
    />
  );
}

export function Row({
  align = 'center',
  isWrapping,
  style,
  ...props
}: StackProps & { isWrapping?: boolean }): ReactElement {
  return <Stack {...props} align={align} style={[styles.row, isWrapping && styles.wrapping, style]} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
