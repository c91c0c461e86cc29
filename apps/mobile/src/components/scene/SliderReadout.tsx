import { AnimatedText, colors, radii, sizes, spacing, Stack, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';

type SliderReadoutProps = {
  text: DerivedValue<string>;
  label: string;
  /** The width of the longest `text` at the default font scale, in points. */
  textWidth: number;
};

/** A slider's value in a pill of constant width, so that the slider does not move as the text changes. */
export function SliderReadout({ text, label, textWidth }: SliderReadoutProps): ReactElement {
  const width = textWidth * useLayout().fontScale;
  return (
    <Stack align="center" justify="center" style={styles.readout}>
      <AnimatedText text={text} label={label} variant="captionStrong" align="center" style={{ width }} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  readout: {
    minWidth: 80,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.x2,
    borderRadius: radii.pill,
    backgroundColor: colors.background.raised,
  },
});
