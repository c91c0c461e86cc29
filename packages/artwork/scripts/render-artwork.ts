// Usage: npm run artwork -- [collection ...] [--sheet]
import { parseArgs } from 'node:util';
import { listSubdirectories, SOURCE_DIRECTORY } from './paths';
import { renderCollection } from './render-collection';
import { writeContactSheet } from './write-contact-sheet';
import { writeCollectionIndex, writeRootIndex } from './write-indexes';

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({ options: { sheet: { type: 'boolean' } }, allowPositionals: true });
  const collections = positionals.length > 0 ? positionals : listSubdirectories(SOURCE_DIRECTORY);
  for (const collection of collections) {
    const renderedCount = await renderCollection(collection);
    writeCollectionIndex(collection);
    console.log(`${collection}: ${renderedCount} rendered`);
    if (values.sheet) console.log(await writeContactSheet(collection));
  }
  writeRootIndex();
}

void main();
