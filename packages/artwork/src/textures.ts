// The files are written by scripts/prepare-textures.ts during `npm ci`.
const TEXTURES = {
  'moon-color': (): number => require('../textures/moon-color.jpg'),
  'moon-elevation': (): number => require('../textures/moon-elevation.jpg'),
  'earth-day': (): number => require('../textures/earth-day.jpg'),
  'earth-night': (): number => require('../textures/earth-night.jpg'),
  'milky-way': (): number => require('../textures/milky-way.jpg'),
};

export type TextureName = keyof typeof TEXTURES;

/** Resolves an equirectangular map (north up, longitude 0 at the center) to its bundled asset. */
export function getTextureSource(name: TextureName): number {
  return TEXTURES[name]();
}
