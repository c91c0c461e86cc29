import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ShareSheet } from './share-sheet.types';

export function createShareSheet(): ShareSheet {
  return {
    shareImage: (uri) => shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' }),
    shareJsonFile: async (fileName, contents) => {
      const file = new File(Paths.cache, fileName);
      file.create({ overwrite: true });
      file.write(contents);
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    },
  };
}
