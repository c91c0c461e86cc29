import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, type ForegroundColor } from '../tokens/colors';
import { textStyles, type TextVariant } from '../tokens/typography';

export const MAX_FONT_SCALE = 2;

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ForegroundColor;
  align?: 'left' | 'center' | 'right';
};

export function Text({ variant = 'body', color = 'default', align, style, ...props }: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[textStyles[variant], { color: colors.foreground[color], textAlign: align, flexShrink: 1 }, style]}
    />
  );
}
