import { colors, radii, Text, textStyles, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { learnMessages as messages } from '../learn.messages';

export function useLabelMarkerSize(): number {
  return textStyles.captionStrong.lineHeight * useLayout().fontScale;
}

/** The letter that links a position in a picture to a line of its legend. */
export function LabelMarker({ labelIndex }: { labelIndex: number }): ReactElement {
  const size = useLabelMarkerSize();
  return (
    <View aria-hidden style={[styles.marker, { width: size, height: size }]}>
      <Text variant="captionStrong" color="onPrimary" align="center">
        {messages.labelLetters[labelIndex]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    borderRadius: radii.pill,
    backgroundColor: colors.foreground.default,
    boxShadow: `0 0 0 2px ${colors.background.label}`,
  },
});
