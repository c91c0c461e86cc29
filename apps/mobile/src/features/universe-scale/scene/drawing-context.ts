import { Skia, StrokeCap, type SkCanvas, type SkFont, type SkPaint, type SkPicture } from '@shopify/react-native-skia';
import { recordPicture } from '../../../components/scene/picture-recording';
import type { Camera, Viewport } from '../universe-scale.types';

/** Each drawing function sets the properties of `paint` that it needs. */
export type DrawingContext = {
  canvas: SkCanvas;
  paint: SkPaint;
  font: SkFont;
  labelScale: number;
  camera: Camera;
  viewport: Viewport;
};

type FrameSetup = { font: SkFont | null; labelScale: number; viewport: Viewport };

/** The picture is empty until `font` has loaded. */
export function recordFrame(
  { font, labelScale, viewport }: FrameSetup,
  camera: Camera,
  drawFrame: (context: DrawingContext) => void,
): SkPicture {
  'worklet';
  return recordPicture((canvas) => {
    if (!font) return;
    const paint = Skia.Paint();
    paint.setStrokeCap(StrokeCap.Round);
    drawFrame({ canvas, paint, font, labelScale, camera, viewport });
    paint.dispose();
  }, viewport);
}
