import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fetchJson } from '../src/features/feeds/feeds.client';
import { LATER_PAGE_TIMEOUT_MS } from '../src/features/feeds/feeds.constants';
import { fetchAllLaunches } from '../src/features/launches/launch-pages.client';
import { FIRST_PAGE_URL } from '../src/features/launches/launches.constants';
import { createFeed } from '../src/platform/feed.adapter';
import { formatSchedule } from './format-schedule';

const OUTPUT_PATH = path.join(__dirname, '../src/features/launches/data/bundled-schedule.json');

function fetchPage(url: string): Promise<unknown> {
  return fetchJson(createFeed(), url, { timeoutMs: LATER_PAGE_TIMEOUT_MS });
}

/** Replaces the bundled schedule, and only after every page has loaded. */
async function refreshLaunches(): Promise<void> {
  const launches = await fetchAllLaunches(await fetchPage(FIRST_PAGE_URL), fetchPage);
  await writeFile(OUTPUT_PATH, formatSchedule(launches, new Date()));
  console.log(`Wrote ${launches.length} launches to ${OUTPUT_PATH}`);
}

refreshLaunches().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
