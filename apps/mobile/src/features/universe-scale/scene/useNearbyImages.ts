import { getImageSource } from '@orbitling/artwork';
import { loadData, Skia, type SkImage } from '@shopify/react-native-skia';
import { useCallback, useEffect, useMemo } from 'react';
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { OBJECTS } from '../catalog.rules';
import { ImageCache, listNearbyAssets, type ImagesByAsset } from './image-cache.service';

async function loadImage(asset: string): Promise<SkImage | null> {
  return loadData(getImageSource(asset), (data) => Skia.Image.MakeImageFromEncoded(data));
}

/** The pictures of the objects near `zoom`. They load and unload without a React commit. */
export function useNearbyImages(zoom: SharedValue<number>): SharedValue<ImagesByAsset<SkImage>> {
  const images = useSharedValue<ImagesByAsset<SkImage>>({});
  const cache = useMemo(() => {
    // Disposal follows the replacement on the UI thread, so that no frame draws a disposed image.
    function replaceImages(retainedImages: ImagesByAsset<SkImage>, evictedImages: SkImage[]): void {
      'worklet';
      images.set(retainedImages);
      for (const image of evictedImages) image.dispose();
    }
    return new ImageCache(loadImage, (retainedImages, evictedImages) =>
      scheduleOnUI(replaceImages, retainedImages, evictedImages),
    );
  }, [images]);

  const loadNearbyImages = useCallback(
    (roundedZoom: number) => cache.retainAssets(listNearbyAssets(OBJECTS, roundedZoom)),
    [cache],
  );
  useAnimatedReaction(
    () => Math.round(zoom.get()),
    (roundedZoom, previousZoom) => {
      if (roundedZoom !== previousZoom) scheduleOnRN(loadNearbyImages, roundedZoom);
    },
  );
  useEffect(() => {
    loadNearbyImages(Math.round(zoom.get()));
    return () => cache.retainAssets([]);
  }, [cache, loadNearbyImages, zoom]);

  return images;
}
