import { Skia, type SkPaint, type SkShader } from '@shopify/react-native-skia';

/** Disposes of `shader` after `drawShape`. */
export function drawWithShader(shader: SkShader, drawShape: (paint: SkPaint) => void): void {
  'worklet';
  const paint = Skia.Paint();
  paint.setShader(shader);
  drawShape(paint);
  paint.dispose();
  shader.dispose();
}
