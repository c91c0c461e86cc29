import { colors, radii, spacing, Stack, Text, textStyles, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

/** In the panel it is always two lines high, so that the content under it does not move between cues. */
export function FlightCaption({ text, isFloating }: { text: string; isFloating: boolean }): ReactElement {
  const minHeight = 2 * textStyles.bodyStrong.lineHeight * useLayout().fontScale;
  return (
    <Stack justify="center" style={isFloating ? styles.floating : { minHeight }}>
      <Text variant="bodyStrong" align="center" testID="flight-caption">
        {text}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  floating: {
    alignSelf: 'center',
    paddingHorizontal: spacing.x4,
    paddingVertical: spacing.x2,
    borderRadius: radii.card,
    backgroundColor: colors.background.label,
  },
});
