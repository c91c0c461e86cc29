import type { SkImage } from '@shopify/react-native-skia';
import { useCallback, useEffect, useMemo } from 'react';
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { loadSceneImage, type SceneImages } from '../../../components/scene/useSceneImages';
import { OBJECTS } from '../catalog.rules';
import { ImageCache, listNearbyAssets } from './image-cache.service';

/** The pictures of the objects near `zoom`. They load and unload without a React commit. */
export function useNearbyImages(zoom: SharedValue<number>): SharedValue<SceneImages> {
  const images = useSharedValue<SceneImages>({});
  const cache = useMemo(() => {
    // Disposal follows the replacement on the UI thread, so that no frame draws a disposed image.
    function replaceImages(retainedImages: SceneImages, evictedImages: SkImage[]): void {
      'worklet';
      images.set(retainedImages);
      for (const image of evictedImages) image.dispose();
    }
    return new ImageCache(loadSceneImage, (retainedImages, evictedImages) =>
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
