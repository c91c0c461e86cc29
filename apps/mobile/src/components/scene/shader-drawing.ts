import { Skia, type SkPaint, type SkRuntimeEffect, type SkShader } from '@shopify/react-native-skia';

/** Disposes of `shader` after `drawShape`. */
export function drawWithShader(shader: SkShader, drawShape: (paint: SkPaint) => void): void {
  'worklet';
  const paint = Skia.Paint();
  paint.setShader(shader);
  drawShape(paint);
  paint.dispose();
  shader.dispose();
}

export function compileShader(source: string): SkRuntimeEffect {
  const effect = Skia.RuntimeEffect.Make(source);
  if (!effect) throw new Error('The shader source does not compile');
  return effect;
}
