import { colors, radii, spacing, Text, useAnnouncement } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSceneTopInset } from '../../../components/scene/useSceneTopInset';
import { solarSystemMessages as messages } from '../solar-system.messages';

export function ScaleNote({ isTrueScale }: { isTrueScale: boolean }): ReactElement {
  const top = useSceneTopInset() + spacing.x1;
  const note = isTrueScale ? messages.trueScaleNote : messages.schematicNote;
  useAnnouncement(note);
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
