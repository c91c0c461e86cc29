// Usage: npm run artwork -- [collection | brand ...] [--sheet]
import { parseArgs } from 'node:util';
import { listSubdirectories, SOURCE_DIRECTORY } from './paths';
import { renderBrand } from './render-brand';
import { renderCollection } from './render-collection';
import { writeContactSheet } from './write-contact-sheet';
import { writeCollectionIndex, writeRootIndex } from './write-indexes';

const BRAND_TARGET = 'brand';

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({ options: { sheet: { type: 'boolean' } }, allowPositionals: true });
  const targets = positionals.length > 0 ? positionals : [...listSubdirectories(SOURCE_DIRECTORY), BRAND_TARGET];
  const collections = targets.filter((target) => target !== BRAND_TARGET);
  for (const collection of collections) {
    const renderedCount = await renderCollection(collection);
    writeCollectionIndex(collection);
    console.log(`${collection}: ${renderedCount} rendered`);
    if (values.sheet) console.log(await writeContactSheet(collection));
  }
  writeRootIndex();
  if (targets.includes(BRAND_TARGET)) console.log(`${BRAND_TARGET}: ${await renderBrand()} rendered`);
}

void main();
