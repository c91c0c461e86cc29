import { mkdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { CONTACT_SHEET_DIRECTORY, listFilePaths, OUTPUT_DIRECTORY } from './paths';

const SHEET_WIDTH = 1600;
const GAP = 8;
const BACKGROUND = '#1A1F4F';

/** Lays a collection's images out in alphabetical order. Returns the path of the PNG. */
export async function writeContactSheet(collection: string): Promise<string> {
  const imagePaths = listFilePaths(path.join(OUTPUT_DIRECTORY, collection), '.webp');
  const columnCount = Math.max(4, Math.ceil(Math.sqrt(imagePaths.length * 1.5)));
  const cellSize = Math.floor(SHEET_WIDTH / columnCount);
  const cells = await Promise.all(
    imagePaths.map(async (imagePath, index) => ({
      input: await sharp(imagePath)
        .resize(cellSize - GAP, cellSize - GAP, { fit: 'contain', background: BACKGROUND })
        .png()
        .toBuffer(),
      left: (index % columnCount) * cellSize + GAP / 2,
      top: Math.floor(index / columnCount) * cellSize + GAP / 2,
    })),
  );
  const height = Math.ceil(cells.length / columnCount) * cellSize;
  const outputPath = path.join(CONTACT_SHEET_DIRECTORY, `${collection}.png`);
  mkdirSync(CONTACT_SHEET_DIRECTORY, { recursive: true });
  await sharp({ create: { width: SHEET_WIDTH, height, channels: 3, background: BACKGROUND } })
    .composite(cells)
    .toFile(outputPath);
  return outputPath;
}
