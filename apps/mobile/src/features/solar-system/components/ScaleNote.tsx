import { colors, radii, spacing, Text } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSceneTopInset } from '../../../components/scene/useSceneTopInset';

export function ScaleNote({ note }: { note: string }): ReactElement {
  const top = useSceneTopInset() + spacing.x1;
  return (
    <View style={[styles.note, { top }]}>
      <Text variant="caption" color="muted" align="center">
        {note}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: spacing.x2,
    borderRadius: radii.small,
    backgroundColor: colors.background.label,
    pointerEvents: 'none',
  },
});
