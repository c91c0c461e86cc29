import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { DocumentPicker } from './document-picker.types';

export function createDocumentPicker(): DocumentPicker {
  return {
    pickDocument: async () => {
      // No type filter, because mail and chat apps relabel JSON files. No copy, so that a huge file is refused at once.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
      const [asset] = assets ?? [];
      if (!asset) return null;
      const file = new File(asset.uri);
      return { sizeBytes: asset.size ?? file.size, readBytes: () => file.bytes() };
    },
  };
}
