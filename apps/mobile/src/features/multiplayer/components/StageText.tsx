import { Text, useLayout } from '@orbitling/ui';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { StageFont } from '../stage-font.rules';
import { useStageFontSize } from '../useStageScale';

const LINE_HEIGHT_RATIO = 1.25;

type StageTextProps = Omit<ComponentProps<typeof Text>, 'isFixedSize'> & StageFont;

/** Text that grows with `useStageScale`. */
export function StageText({ size, baseSize, style, ...props }: StageTextProps): ReactElement {
  // `Text` multiplies by the font scale again.
  const fontSize = useStageFontSize({ size, baseSize }) / useLayout().fontScale;
  return (
    <Text
      variant="title"
      {...props}
      style={[styles.text, { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) }, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { minWidth: 0, maxWidth: '100%' },
});
