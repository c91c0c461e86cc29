import { getImageSource } from '@orbitling/artwork';
import { loadData, Skia } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import type { SceneImages } from '../../hands-on/skia-painter';

/** Loads `assets`, a stable array, with one React commit. An image that fails to load is left out. */
export function useSceneImages(assets: readonly string[]): SceneImages {
  const [images, setImages] = useState<SceneImages>({});
  useEffect(() => {
    const loadedImages: SceneImages = {};
    async function loadImage(asset: string): Promise<void> {
      const image = await loadData(getImageSource(asset), (data) => Skia.Image.MakeImageFromEncoded(data));
      if (image) loadedImages[asset] = image;
    }
    void Promise.allSettled(assets.map(loadImage)).then(() => setImages(loadedImages));
  }, [assets]);
  return images;
}
