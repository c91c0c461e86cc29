import { mkdirSync } from 'node:fs';
import path from 'node:path';
import sharp, { type OverlayOptions, type Sharp } from 'sharp';
import type { TextureName } from '../src/textures';
import { IMAGERY_PATHS } from './imagery-sources';

const TEXTURE_DIRECTORY = path.join(__dirname, '../textures');

/** In pixels; wide enough to remove the photograph's stars and planets, since a star chart draws its own. */
const MEDIAN_WINDOW_SIZE = 11;

/** Jupiter's glare is wider than the median window. The position is in pixels of the resized map. */
const JUPITER_MASK: OverlayOptions = {
  input: { create: { width: 26, height: 14, channels: 3, background: '#030303' } },
  left: 618,
  top: 836,
};

function resizeMap(sourcePath: string, width: number): Sharp {
  return sharp(sourcePath).resize(width, width / 2, { fit: 'fill' });
}

async function main(): Promise<void> {
  // sharp applies `composite` last, so the median filter needs a second pipeline.
  const resizedMilkyWay = await resizeMap(IMAGERY_PATHS.milkyWay, 2048)
    .composite([JUPITER_MASK])
    .removeAlpha()
    .png({ compressionLevel: 0 })
    .toBuffer();
  const textures: Record<TextureName, Sharp> = {
    'moon-color': resizeMap(IMAGERY_PATHS.moonColor, 2048),
    'moon-elevation': resizeMap(IMAGERY_PATHS.moonElevation, 1024),
    'earth-day': resizeMap(IMAGERY_PATHS.earthDay, 2048),
    'earth-night': resizeMap(IMAGERY_PATHS.earthNight, 2048),
    'milky-way': sharp(resizedMilkyWay).median(MEDIAN_WINDOW_SIZE).blur(1),
  };
  mkdirSync(TEXTURE_DIRECTORY, { recursive: true });
  for (const [name, texture] of Object.entries(textures)) {
    await texture.jpeg({ quality: 88 }).toFile(path.join(TEXTURE_DIRECTORY, `${name}.jpg`));
  }
}

void main();
