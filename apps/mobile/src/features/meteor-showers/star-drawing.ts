import { colors } from '@orbitling/ui';
import { PointMode, StrokeCap, type SkCanvas } from '@shopify/react-native-skia';
import { createFillPaint, createStrokePaint, drawPoints } from '../../components/scene/paint-drawing';
import type { StarLayout } from './shower-sky.rules';

const LINE_OPACITY = 0.7;
const LINE_PAINT = createStrokePaint(colors.foreground.information, 1.5);
const STAR_PAINT = createFillPaint(colors.foreground.default);
STAR_PAINT.setStrokeCap(StrokeCap.Round);

export function drawStars(canvas: SkCanvas, { linePoints, layers }: StarLayout, opacity: number): void {
  'worklet';
  LINE_PAINT.setAlphaf(LINE_OPACITY * opacity);
  drawPoints(canvas, PointMode.Lines, linePoints, LINE_PAINT);
  for (const layer of layers) {
    STAR_PAINT.setStrokeWidth(layer.diameter);
    STAR_PAINT.setAlphaf(layer.opacity * opacity);
    drawPoints(canvas, PointMode.Points, layer.points, STAR_PAINT);
  }
}
