import type { TextStyle } from 'react-native';

/** A little above the average width of a letter in the app's fonts, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.58;
/** The size of a caption. No text is fitted to less than this at the current scale. */
const MIN_FITTED_FONT_SIZE = 13;

type FittedText = { text: string; fontSize: number; lineWidth: number };

/** `fontScale`, or less when the longest word of `text` would then be wider than `lineWidth`. */
export function fitFontScale(fontScale: number, { text, fontSize, lineWidth }: FittedText): number {
  const longestWordLength = Math.max(...text.split(/[\s-]/).map((word) => word.length));
  const widestScale = lineWidth / (longestWordLength * fontSize * CHARACTER_WIDTH_RATIO);
  const minimumScale = Math.max(1, (fontScale * MIN_FITTED_FONT_SIZE) / fontSize);
  return Math.min(fontScale, Math.max(widestScale, minimumScale));
}

export function scaleFont({ fontSize, lineHeight }: TextStyle, fontScale: number): TextStyle {
  return { fontSize: fontSize && fontSize * fontScale, lineHeight: lineHeight && lineHeight * fontScale };
}
