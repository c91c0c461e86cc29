import { IMAGE_COLLECTIONS } from '../images';

export { TERRAIN_FORMAT, TERRAIN_SITES, type GroundPoint, type TerrainName } from './terrain';
export { getTextureSource, type TextureName } from './textures';

/** Resolves an `imageAsset` of the form `<collection>/<name>` to its bundled asset. Throws for an unknown one. */
export function getImageSource(imageAsset: string): number {
  const [collection = '', name = ''] = imageAsset.split('/');
  const loadImage = IMAGE_COLLECTIONS[collection]?.[name];
  if (!loadImage) throw new Error(`Unknown imageAsset "${imageAsset}"`);
  return loadImage();
}
