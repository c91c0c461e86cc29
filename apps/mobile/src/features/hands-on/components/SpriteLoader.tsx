import { getImageSource } from '@orbitling/artwork';
import { useImage, type SkImage } from '@shopify/react-native-skia';
import { useEffect } from 'react';

type SpriteLoaderProps = { asset: string; onLoad: (asset: string, image: SkImage) => void };

/** One component an image, because `useImage` cannot be called in a loop. */
export function SpriteLoader({ asset, onLoad }: SpriteLoaderProps): null {
  const image = useImage(getImageSource(asset));
  useEffect(() => {
    if (image) onLoad(asset, image);
  }, [asset, image, onLoad]);
  return null;
}
