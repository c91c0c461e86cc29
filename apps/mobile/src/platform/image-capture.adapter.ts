import { captureRef, type CaptureOptions } from 'react-native-view-shot';
import type { CaptureFormat, ImageCapture } from './image-capture.types';

// `width` and `height` are omitted: they mean points on iOS, and rescale the finished bitmap on Android.
const CAPTURE_OPTIONS: Record<CaptureFormat, CaptureOptions> = {
  'png-file': { format: 'png', result: 'tmpfile' },
  'jpeg-data-uri': { format: 'jpg', quality: 0.92, result: 'data-uri' },
};

export function createImageCapture(): ImageCapture {
  return { captureView: (view, format) => captureRef(view, CAPTURE_OPTIONS[format]) };
}
