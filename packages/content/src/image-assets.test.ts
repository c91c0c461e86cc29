import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const DATA_DIRECTORY = path.join(__dirname, '../data');
const IMAGE_DIRECTORY = path.join(__dirname, '../../artwork/images');

function readImageAssets(fileName) {
  const imageAssets = [];
  JSON.parse(readFileSync(path.join(DATA_DIRECTORY, fileName), 'utf8'), (key, value) => {
    if (/Assets?$/.test(key)) imageAssets.push(value);
    return value;
  });
  return imageAssets.flat();
}

test('every image that a data file names exists', () => {
  const fileNames = readdirSync(DATA_DIRECTORY, { recursive: true }).filter((fileName) => fileName.endsWith('.json'));

  const missingAssets = fileNames
    .flatMap(readImageAssets)
    .filter((asset) => !existsSync(path.join(IMAGE_DIRECTORY, `${asset}.webp`)));

  expect(missingAssets).toEqual([]);
});
