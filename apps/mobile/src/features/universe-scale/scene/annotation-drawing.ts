import { colors } from '@orbitling/ui';
import { Skia, type SkFont, type SkRect } from '@shopify/react-native-skia';
import type { Box } from '../../../components/scene/box.rules';
import { measureTextWidth } from '../../../components/scene/text-metrics';
import { formatNumber } from '../../../platform/number-format.rules';
import type { Point } from '../../../platform/point.rules';
import { universeScaleMessages } from '../universe-scale.messages';
import type { DrawingContext } from './drawing-context';

/** Text scales down from this size, at which glyph widths rounded to whole pixels keep an even spacing. */
export const BASE_FONT_SIZE = 64;

const TICK_LENGTH = 6;
const { meterSymbol } = universeScaleMessages;

/** `rise` lifts the baseline, in points. */
type TextRun = { text: string; fontSize: number; rise?: number };

export function toRect({ x, y, width, height }: Box): SkRect {
  'worklet';
  return { x: x - width / 2, y: y - height / 2, width, height };
}

export function setColor({ paint }: DrawingContext, color: string, opacity: number = 1): void {
  'worklet';
  paint.setColor(Skia.Color(color));
  paint.setAlphaf(opacity);
}

/** The fonts have no superscript minus, so the exponent is a smaller, raised run. */
export function getPowerRuns(sizeMeters: number, fontSize: number): TextRun[] {
  'worklet';
  const [coefficient, exponent] = sizeMeters.toExponential(1).split('e').map(Number);
  return [
    { text: coefficient === 1 ? '10' : `${coefficient} × 10`, fontSize },
    { text: formatNumber(exponent ?? 0), fontSize: fontSize * 0.72, rise: fontSize * 0.36 },
    { text: ` ${meterSymbol}`, fontSize },
  ];
}

export function measureRuns(font: SkFont, runs: readonly TextRun[]): number {
  'worklet';
  return runs.reduce(
    (width, { text, fontSize }) => width + measureTextWidth(text, font) * (fontSize / BASE_FONT_SIZE),
    0,
  );
}

/** `anchor` is the center of the baseline. */
export function drawRuns({ canvas, paint, font }: DrawingContext, runs: readonly TextRun[], anchor: Point): void {
  'worklet';
  let x = anchor.x - measureRuns(font, runs) / 2;
  for (const run of runs) {
    canvas.save();
    canvas.translate(x, anchor.y - (run.rise ?? 0));
    canvas.scale(run.fontSize / BASE_FONT_SIZE, run.fontSize / BASE_FONT_SIZE);
    canvas.drawText(run.text, 0, 0, paint, font);
    canvas.restore();
    x += measureRuns(font, [run]);
  }
}

export function drawPill({ canvas, paint }: DrawingContext, box: Box): void {
  'worklet';
  canvas.drawRRect({ rect: toRect(box), rx: box.height / 2, ry: box.height / 2 }, paint);
}

type DimensionLine = { center: Point; length: number; color: string; isVertical?: boolean };

/** A line with a tick at each end, outlined so that it shows over any picture. */
export function drawDimensionLine(context: DrawingContext, { center, length, color, isVertical }: DimensionLine): void {
  'worklet';
  const { canvas, paint } = context;
  canvas.save();
  canvas.translate(center.x, center.y);
  if (isVertical) canvas.rotate(90, 0, 0);
  for (const stroke of [
    { color: colors.background.page, width: 5.5 },
    { color, width: 2.5 },
  ]) {
    setColor(context, stroke.color);
    paint.setStrokeWidth(stroke.width);
    canvas.drawLine(-length / 2, 0, length / 2, 0, paint);
    for (const x of [-length / 2, length / 2]) canvas.drawLine(x, -TICK_LENGTH, x, TICK_LENGTH, paint);
  }
  canvas.restore();
}
