// Usage: npm run artwork -- [collection | brand | terrain ...] [--sheet]
import { parseArgs } from 'node:util';
import { listSubdirectories, SOURCE_DIRECTORY } from './paths';
import { renderBrand } from './render-brand';
import { renderCollection } from './render-collection';
import { renderTerrain, TERRAIN_COLLECTION } from './render-terrain';
import { writeContactSheet } from './write-contact-sheet';
import { writeCollectionIndex, writeRootIndex } from './write-indexes';

const BRAND_TARGET = 'brand';
const SCRIPTED_TARGETS = [BRAND_TARGET, TERRAIN_COLLECTION];

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({ options: { sheet: { type: 'boolean' } }, allowPositionals: true });
  const targets = positionals.length > 0 ? positionals : [...listSubdirectories(SOURCE_DIRECTORY), ...SCRIPTED_TARGETS];
  const collections = targets.filter((target) => !SCRIPTED_TARGETS.includes(target));
  for (const collection of collections) {
    const renderedCount = await renderCollection(collection);
    writeCollectionIndex(collection);
    console.log(`${collection}: ${renderedCount} rendered`);
    if (values.sheet) console.log(await writeContactSheet(collection));
  }
  if (targets.includes(TERRAIN_COLLECTION)) console.log(`${TERRAIN_COLLECTION}: ${await renderTerrain()} rendered`);
  writeRootIndex();
  if (targets.includes(BRAND_TARGET)) console.log(`${BRAND_TARGET}: ${await renderBrand()} rendered`);
}

void main();
