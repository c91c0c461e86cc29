import type { ShareSheet } from '../src/platform/share-sheet.types';
import { IS_BROWSER } from './browser/environment';
import { downloadFile, downloadText } from './browser/output';
import type { FakeContext } from './fake-context.types';

export type FakeShareSheet = ShareSheet & {
  sharedImageUris: string[];
  sharedFiles: { fileName: string; contents: string }[];
};

export function createFakeShareSheet({ options }: FakeContext): FakeShareSheet {
  const sharedImageUris: string[] = [];
  const sharedFiles: FakeShareSheet['sharedFiles'] = [];

  function throwIfFailing(): void {
    if (options.getState().sharing === 'failing') throw new Error('Failed to share the file');
  }

  return {
    sharedImageUris,
    sharedFiles,
    shareImage: async (uri) => {
      throwIfFailing();
      sharedImageUris.push(uri);
      if (IS_BROWSER) downloadFile('orbitling-shared.png', uri);
    },
    shareJsonFile: async (fileName, contents) => {
      throwIfFailing();
      sharedFiles.push({ fileName, contents });
      if (IS_BROWSER) downloadText(fileName, contents);
    },
  };
}
