import { renderEarthViews } from './real-views/earth';
import { renderMilkyWayViews } from './real-views/milky-way';
import { renderMoonViews } from './real-views/moon';
import { COLLECTION } from './real-views/write-view';
import { writeCollectionIndex } from './write-indexes';

async function main(): Promise<void> {
  await renderMoonViews();
  await renderEarthViews();
  await renderMilkyWayViews();
  writeCollectionIndex(COLLECTION);
}

void main();
