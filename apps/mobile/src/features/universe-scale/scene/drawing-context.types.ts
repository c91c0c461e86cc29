import type { SkCanvas, SkFont, SkImage, SkPaint } from '@shopify/react-native-skia';
import type { Camera, Viewport } from '../universe-scale.types';
import type { ImagesByAsset } from './image-cache.service';

/** Everything that one frame is drawn with. Each drawing function sets the properties of `paint` that it needs. */
export type DrawingContext = {
  canvas: SkCanvas;
  paint: SkPaint;
  font: SkFont;
  images: ImagesByAsset<SkImage>;
  camera: Camera;
  viewport: Viewport;
};
