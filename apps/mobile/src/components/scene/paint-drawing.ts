import { PaintStyle, Skia, StrokeJoin, type PointMode, type SkCanvas, type SkPaint } from '@shopify/react-native-skia';
import type { Point } from '../../platform/point.rules';

export function createFillPaint(color: string): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  return paint;
}

export function createStrokePaint(color: string, width: number): SkPaint {
  const paint = createFillPaint(color);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setStrokeJoin(StrokeJoin.Round);
  return paint;
}

/** Native Skia throws when `points` is empty. */
export function drawPoints(canvas: SkCanvas, mode: PointMode, points: Point[], paint: SkPaint): void {
  'worklet';
  if (points.length > 0) canvas.drawPoints(mode, points, paint);
}
