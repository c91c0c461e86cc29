import { getImageSource, TERRAIN_FORMAT } from '@orbitling/artwork';
import { useToast } from '@orbitling/ui';
import { AlphaType, ColorType, useImage, type SkImage } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { decodeHeightMap } from './height-map.rules';
import { SCENERY } from './scene/scenery.constants';
import { surfaceWalkMessages as messages } from './surface-walk.messages';
import type { Terrain, World } from './surface-walk.types';

const PIXEL_FORMAT = {
  width: TERRAIN_FORMAT.cellCount,
  height: TERRAIN_FORMAT.cellCount,
  colorType: ColorType.RGBA_8888,
  alphaType: AlphaType.Unpremul,
};

/** The shader draws `terrainImage`, and the walker stands on `terrain`, which is decoded from it. */
export type WorldAssets = {
  terrainImage: SkImage;
  terrain: Terrain;
  spriteImages: SkImage[];
  planetImage: SkImage | null;
};

function useArtworkImage(imageAsset: string | undefined): SkImage | null {
  const showToast = useToast();
  return useImage(imageAsset ? getImageSource(imageAsset) : null, () =>
    showToast({ tone: 'error', text: messages.loadFailed }),
  );
}

/** Returns null until every image has loaded. */
export function useWorldAssets({ id, gravity, liquidLevel, objects }: World): WorldAssets | null {
  const { planet } = SCENERY[id];
  const planetImage = useArtworkImage(planet?.imageAsset);
  const terrainImage = useArtworkImage(`terrain/${id}`);
  const firstSprite = useArtworkImage(objects[0].imageAsset);
  const secondSprite = useArtworkImage(objects[1].imageAsset);
  const thirdSprite = useArtworkImage(objects[2].imageAsset);
  return useMemo(() => {
    if (!terrainImage || !firstSprite || !secondSprite || !thirdSprite || (planet && !planetImage)) return null;
    const pixels = terrainImage.readPixels(0, 0, PIXEL_FORMAT);
    if (!pixels) throw new Error(`readPixels returned null for terrain/${id}`);
    const terrain = { heightMap: decodeHeightMap(pixels, TERRAIN_FORMAT), gravity, liquidLevel };
    return { terrainImage, terrain, spriteImages: [firstSprite, secondSprite, thirdSprite], planetImage };
  }, [firstSprite, gravity, id, liquidLevel, planet, planetImage, secondSprite, terrainImage, thirdSprite]);
}
