import { getImageSource } from '@orbitling/artwork';
import { FilterMode, Image, MipmapMode, useImage, type SkImage } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

export const TRILINEAR_SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

/** `x` and `y` are the center. Without `height`, the picture fits in a square. */
type SpriteBounds = { x?: number; y?: number; width: number; height?: number };

export function useSpriteImage(asset: string): SkImage | null {
  return useImage(getImageSource(asset));
}

/** For an image that is drawn many times and loaded once. */
export function SpriteImage({
  image,
  x = 0,
  y = 0,
  width,
  height = width,
}: SpriteBounds & { image: SkImage | null }): ReactElement {
  return (
    <Image
      image={image}
      x={x - width / 2}
      y={y - height / 2}
      width={width}
      height={height}
      sampling={TRILINEAR_SAMPLING}
    />
  );
}

export function Sprite({ asset, ...bounds }: SpriteBounds & { asset: string }): ReactElement {
  return <SpriteImage image={useSpriteImage(asset)} {...bounds} />;
}
