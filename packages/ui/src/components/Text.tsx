import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { useFontScale } from '../hooks/useUiPreferences';
import { colors, type ForegroundColor } from '../tokens/colors';
import { spacing } from '../tokens/metrics';
import { textStyles, type TextVariant } from '../tokens/typography';
import { fitFontScale, scaleFont } from './text-scale.rules';

/** The screen's edges and a card's padding. */
const DEFAULT_RESERVED_WIDTH = 2 * (spacing.screenEdge + spacing.x6);

type TextProps = Omit<NativeTextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'> & {
  variant?: TextVariant;
  color?: ForegroundColor;
  align?: 'left' | 'center' | 'right';
  /** For text that is drawn as part of a picture. Text that scales must give the same information. */
  isFixedSize?: boolean;
  /** The points of the window's width that a line cannot use. Enlarged text keeps each word within the rest. */
  reservedWidth?: number;
};

/** The system's own scaling is off, because `useFontScale` combines its text size with the app's setting. */
export function Text(props: TextProps): ReactElement {
  const { variant = 'body', color = 'default', align, isFixedSize, reservedWidth, style, ...nativeProps } = props;
  const fontScale = useFontScale();
  const textStyle = [textStyles[variant], { color: colors.foreground[color], textAlign: align, flexShrink: 1 }, style];
  if (fontScale === 1 || isFixedSize) return <NativeText {...nativeProps} allowFontScaling={false} style={textStyle} />;
  return <EnlargedText {...nativeProps} reservedWidth={reservedWidth} style={StyleSheet.flatten(textStyle)} />;
}

type EnlargedTextProps = NativeTextProps & { reservedWidth?: number; style: TextStyle };

function EnlargedText({ reservedWidth = DEFAULT_RESERVED_WIDTH, style, ...props }: EnlargedTextProps): ReactElement {
  const { width, fontScale } = useLayout();
  const fittedScale = fitFontScale(fontScale, {
    text: typeof props.children === 'string' ? props.children : '',
    fontSize: style.fontSize ?? textStyles.body.fontSize,
    lineWidth: width - reservedWidth,
  });
  return <NativeText {...props} allowFontScaling={false} style={[style, scaleFont(style, fittedScale)]} />;
}
