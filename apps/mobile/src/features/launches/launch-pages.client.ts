import type { FetchJson } from '../feeds/feeds.types';
import { MAX_PAGE_COUNT } from './launches.constants';
import { parseLaunchPage } from './launches.schema';
import type { Launch } from './launches.types';
import { mergeLaunches } from './schedule.rules';

/** The launches of `firstBody` and of every page after it, requested one at a time. Rejects if any page fails. */
export async function fetchAllLaunches(firstBody: unknown, fetchJson: FetchJson): Promise<Launch[]> {
  let { launches, nextUrl } = parseLaunchPage(firstBody);
  for (let pageCount = 1; nextUrl !== null; pageCount += 1) {
    if (pageCount === MAX_PAGE_COUNT) throw new Error(`The launch list has more than ${MAX_PAGE_COUNT} pages`);
    const page = parseLaunchPage(await fetchJson(nextUrl));
    launches = mergeLaunches(launches, page.launches);
    nextUrl = page.nextUrl;
  }
  return launches;
}
