import path from 'node:path';
import sharp from 'sharp';
import { OUTPUT_DIRECTORY } from '../paths';
import type { Color } from './color';

export const COLLECTION = 'real-views';

const WIDTH = 1200;
const HEIGHT = 1320;

/** Below the middle row, because cards crop more of a picture's top than of its bottom. */
const ORIGIN_ROW = 700;

/** `x` and `y` are pixels to the right of and above the subject's center. */
export type Shader = (x: number, y: number) => Color;

export async function writeView(name: string, shadePixel: Shader, webpQuality: number): Promise<void> {
  const pixels = new Uint8ClampedArray(WIDTH * HEIGHT * 3);
  for (let row = 0; row < HEIGHT; row += 1) {
    for (let column = 0; column < WIDTH; column += 1) {
      const { red, green, blue } = shadePixel(column - WIDTH / 2, ORIGIN_ROW - row);
      const offset = (row * WIDTH + column) * 3;
      pixels[offset] = red;
      pixels[offset + 1] = green;
      pixels[offset + 2] = blue;
    }
  }
  await sharp(pixels, { raw: { width: WIDTH, height: HEIGHT, channels: 3 } })
    .webp({ quality: webpQuality, effort: 2 })
    .toFile(path.join(OUTPUT_DIRECTORY, COLLECTION, `${name}.webp`));
}
