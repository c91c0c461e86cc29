import type { Sharp } from 'sharp';
import { mixColors, type Color } from './color';
import type { Coordinates } from './vector';

export type EquirectangularMap = { pixels: DataView; width: number; height: number };

export async function decodeMap(image: Sharp): Promise<EquirectangularMap> {
  const { data, info } = await image.removeAlpha().toColorspace('srgb').raw().toBuffer({ resolveWithObject: true });
  return { pixels: new DataView(data.buffer, data.byteOffset, data.length), width: info.width, height: info.height };
}

function getPixel({ pixels, width }: EquirectangularMap, column: number, row: number): Color {
  const offset = (row * width + (column % width)) * 3;
  return { red: pixels.getUint8(offset), green: pixels.getUint8(offset + 1), blue: pixels.getUint8(offset + 2) };
}

/** Interpolates bilinearly. Longitude wraps and latitude is clamped. */
export function sampleMap(map: EquirectangularMap, { longitude, latitude }: Coordinates): Color {
  const x = (longitude / 360 + 1.5) * map.width - 0.5;
  const y = Math.min(map.height - 2, Math.max(0, (0.5 - latitude / 180) * map.height - 0.5));
  const column = Math.floor(x);
  const row = Math.floor(y);
  const upperColor = mixColors(getPixel(map, column, row), getPixel(map, column + 1, row), x - column);
  const lowerColor = mixColors(getPixel(map, column, row + 1), getPixel(map, column + 1, row + 1), x - column);
  return mixColors(upperColor, lowerColor, y - row);
}
