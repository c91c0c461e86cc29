import { colors, fontSources } from '@orbitling/ui';
import { RoundedRect, Text, useFont, type SkFont } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { LABEL_HEIGHT } from './canvas-label.constants';
import { measureTextWidth } from './text-metrics';

const FONT_SIZE = 11;
const BASELINE = 14;
const PADDING = 7;

export function useLabelFont(): SkFont | null {
  return useFont(fontSources.Lexend_600SemiBold, FONT_SIZE);
}

export function measureLabelWidth(text: string, font: SkFont | null): number {
  return (font ? measureTextWidth(text, font) : 0) + 2 * PADDING;
}

type CanvasLabelProps = { text: string; font: SkFont | null; top: number; isSelected?: boolean };

/** A name in a pill, centered on x = 0, for a `SceneCanvas`. */
export function CanvasLabel({ text, font, top, isSelected }: CanvasLabelProps): ReactElement | null {
  if (!font) return null;
  const width = measureLabelWidth(text, font);
  return (
    <>
      <RoundedRect
        x={-width / 2}
        y={top}
        width={width}
        height={LABEL_HEIGHT}
        r={LABEL_HEIGHT / 2}
        color={isSelected ? colors.background.primary : colors.background.label}
      />
      <Text
        x={PADDING - width / 2}
        y={top + BASELINE}
        text={text}
        font={font}
        color={isSelected ? colors.foreground.onPrimary : colors.foreground.default}
      />
    </>
  );
}
