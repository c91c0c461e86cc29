// The package root's saveToLibraryAsync always throws.
import { requestPermissionsAsync, saveToLibraryAsync } from 'expo-media-library/legacy';
import type { PhotoLibrary } from './photo-library.types';

const IS_WRITE_ONLY = true;

export function createPhotoLibrary(): PhotoLibrary {
  return {
    requestPermission: async () => ((await requestPermissionsAsync(IS_WRITE_ONLY, [])).granted ? 'granted' : 'denied'),
    saveImage: saveToLibraryAsync,
  };
}
