import { colors, radii, Row, spacing } from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

/** A dark capsule over a picture. Touches pass through it. */
export function FloatingLabel({
  style,
  children,
}: {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactElement {
  return (
    <Row gap="x1_5" style={[styles.label, style]}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  label: {
    paddingHorizontal: spacing.x2,
    paddingVertical: spacing.x1_5,
    borderRadius: radii.medium,
    backgroundColor: colors.background.label,
    pointerEvents: 'none',
  },
});
