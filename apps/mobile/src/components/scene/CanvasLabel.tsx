import { colors, fontSources } from '@orbitling/ui';
import { RoundedRect, Text, useFont, type SkFont } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { LABEL_HEIGHT } from './canvas-label.constants';
import { measureTextWidth } from './text-metrics';

const FONT_SIZE = 11;
const BASELINE = 14;
const PADDING = 7;

/** `scale` comes from `useLabelScale`. A label in this font is `scale` times `LABEL_HEIGHT` high. */
export function useLabelFont(scale = 1): SkFont | null {
  return useFont(fontSources.Lexend_600SemiBold, FONT_SIZE * scale);
}

function getLabelScale(font: SkFont): number {
  return font.getSize() / FONT_SIZE;
}

export function measureLabelWidth(text: string, font: SkFont | null): number {
  return font ? measureTextWidth(text, font) + 2 * PADDING * getLabelScale(font) : 0;
}

type CanvasLabelProps = { text: string; font: SkFont | null; top: number; isSelected?: boolean };

/** A name in a pill, centered on x = 0, for a `SceneCanvas`. */
export function CanvasLabel({ text, font, top, isSelected }: CanvasLabelProps): ReactElement | null {
  if (!font) return null;
  const scale = getLabelScale(font);
  const width = measureLabelWidth(text, font);
  const height = LABEL_HEIGHT * scale;
  return (
    <>
      <RoundedRect
        x={-width / 2}
        y={top}
        width={width}
        height={height}
        r={height / 2}
        color={isSelected ? colors.background.primary : colors.background.label}
      />
      <Text
        x={PADDING * scale - width / 2}
        y={top + BASELINE * scale}
        text={text}
        font={font}
        color={isSelected ? colors.foreground.onPrimary : colors.foreground.default}
      />
    </>
  );
}
