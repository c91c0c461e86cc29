import { toJpeg, toPng } from 'html-to-image';
import type { ImageCapture } from '../src/platform/image-capture.types';
import { IS_BROWSER } from './browser/environment';
import type { FakeContext } from './fake-context.types';

export function createFakeImageCapture({ options }: FakeContext): ImageCapture {
  return {
    captureView: async (view, format) => {
      if (options.getState().capture === 'failing') throw new Error('Failed to snapshot view');
      if (!(IS_BROWSER && view instanceof HTMLElement))
        return format === 'png-file' ? 'file:///cache/capture.png' : 'data:image/jpeg;base64,';
      return format === 'png-file'
        ? toPng(view, { includeQueryParams: true })
        : toJpeg(view, { includeQueryParams: true, quality: 0.92 });
    },
  };
}
