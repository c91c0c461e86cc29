import type { PhotoLibrary } from '../src/platform/photo-library.types';
import { IS_BROWSER } from './browser/environment';
import { downloadFile } from './browser/output';
import type { FakeContext } from './fake-context.types';
import { createFakePermission } from './permission.fake';

export type FakePhotoLibrary = PhotoLibrary & { savedUris: string[]; getPromptCount: () => number };

export function createFakePhotoLibrary({ options }: FakeContext): FakePhotoLibrary {
  const savedUris: string[] = [];
  const permission = createFakePermission(
    '"Orbitling" would like to add to your photos',
    () => options.getState().photos,
  );
  return {
    savedUris,
    getPromptCount: permission.getPromptCount,
    requestPermission: permission.request,
    saveImage: async (uri) => {
      if (options.getState().photos === 'failing') throw new Error('Could not create asset');
      savedUris.push(uri);
      if (IS_BROWSER) downloadFile('orbitling-certificate.png', uri);
    },
  };
}
