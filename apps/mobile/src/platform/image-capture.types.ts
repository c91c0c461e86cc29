import type { View } from 'react-native';

/** `png-file` can be saved and shared. `jpeg-data-uri` can be inlined in a print page. */
export type CaptureFormat = 'png-file' | 'jpeg-data-uri';

export type ImageCapture = {
  /** Resolves with the URI of an image that has one pixel per physical pixel of `view`. */
  captureView: (view: View, format: CaptureFormat) => Promise<string>;
};
