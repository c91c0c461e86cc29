import { Text } from '@orbitling/ui';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStageScale } from '../useStageScale';

const LINE_HEIGHT_RATIO = 1.25;
const MIN_FONT_SIZE = 13;

type StageTextProps = ComponentProps<typeof Text> & {
  /** The font size on a regular phone. */
  size: number;
};

/** Text that grows with `useStageScale`. */
export function StageText({ size, style, ...props }: StageTextProps): ReactElement {
  const fontSize = Math.max(MIN_FONT_SIZE, Math.round(size * useStageScale()));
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
