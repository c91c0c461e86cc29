import { TERRAIN_FORMAT } from '@orbitling/artwork';
import { AlphaType, ColorType, type SkImage } from '@shopify/react-native-skia';
import { loadSceneImage } from '../../components/scene/useSceneImages';
import { decodeHeightMap } from './height-map.rules';
import { SCENERY } from './scene/scenery.constants';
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

async function loadRequiredImage(asset: string): Promise<SkImage> {
  const image = await loadSceneImage(asset);
  if (!image) throw new Error(`Skia could not decode the asset "${asset}"`);
  return image;
}

/** Rejects if any image fails to load or decode. */
export async function loadWorldAssets({ id, gravity, liquidLevel, objects }: World): Promise<WorldAssets> {
  const { planet } = SCENERY[id];
  const [terrainImage, planetImage, ...spriteImages] = await Promise.all([
    loadRequiredImage(`terrain/${id}`),
    planet ? loadRequiredImage(planet.imageAsset) : null,
    ...objects.map(({ imageAsset }) => loadRequiredImage(imageAsset)),
  ]);
  const pixels = terrainImage.readPixels(0, 0, PIXEL_FORMAT);
  if (!pixels) throw new Error(`readPixels returned null for terrain/${id}`);
  const terrain = { heightMap: decodeHeightMap(pixels, TERRAIN_FORMAT), gravity, liquidLevel };
  return { terrainImage, terrain, spriteImages, planetImage };
}
