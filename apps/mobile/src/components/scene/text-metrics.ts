import type { SkFont } from '@shopify/react-native-skia';

/** Sums glyph advances, because CanvasKit lacks `font.measureText`. */
export function measureTextWidth(text: string, font: SkFont): number {
  'worklet';
  return font.getGlyphWidths(font.getGlyphIDs(text)).reduce((total, width) => total + width, 0);
}
