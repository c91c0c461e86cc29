import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, type ForegroundColor } from '../tokens/colors';
import { getMaxFontScale, textStyles, type TextVariant } from '../tokens/typography';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ForegroundColor;
  align?: 'left' | 'center' | 'right';
};

export function Text({ variant = 'body', color = 'default', align, style, ...props }: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...props}
      style={[textStyles[variant], { color: colors.foreground[color], textAlign: align, flexShrink: 1 }, style]}
    />
  );
}
