import type { Size } from '@orbitling/ui';
import { Skia, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';

/** Unlike Skia's `createPicture`, this disposes of its recorder, so it can run on every frame. */
export function recordPicture(drawPicture: (canvas: SkCanvas) => void, size?: Size): SkPicture {
  'worklet';
  const recorder = Skia.PictureRecorder();
  drawPicture(recorder.beginRecording(size && { x: 0, y: 0, width: size.width, height: size.height }));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
