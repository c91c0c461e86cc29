import { getImageSource } from '@orbitling/artwork';
import { loadData, Skia, type SkImage } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';

/** By image asset. */
export type SceneImages = Partial<Record<string, SkImage>>;

/** Skia decodes the image when it is first drawn. */
export async function loadSceneImage(asset: string): Promise<SkImage | null> {
  return loadData(getImageSource(asset), (data) => Skia.Image.MakeImageFromEncoded(data));
}

/** Loads `assets`, a stable array, with one React commit. An image that fails to load is left out. */
export function useSceneImages(assets: readonly string[]): SceneImages {
  const [images, setImages] = useState<SceneImages>({});
  useEffect(() => {
    let isCurrent = true;
    const loadedImages: SceneImages = {};
    async function addImage(asset: string): Promise<void> {
      const image = await loadSceneImage(asset);
      if (image) loadedImages[asset] = image;
    }
    void Promise.allSettled(assets.map(addImage)).then(() => {
      if (isCurrent) setImages(loadedImages);
    });
    return () => {
      isCurrent = false;
    };
  }, [assets]);
  return images;
}
