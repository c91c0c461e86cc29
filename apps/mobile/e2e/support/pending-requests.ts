import { expect, type Page, type Request } from '@playwright/test';

const pendingRequestsByPage = new WeakMap<Page, Set<Request>>();

/** Skia loads its images and fonts with `fetch`, so the document does not show whether they have arrived. */
export function trackRequests(page: Page): void {
  const pendingRequests = new Set<Request>();
  pendingRequestsByPage.set(page, pendingRequests);
  page.on('request', (request) => request.resourceType() === 'fetch' && pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));
}

export async function waitForRequests(page: Page): Promise<void> {
  await expect.poll(() => pendingRequestsByPage.get(page)?.size ?? 0).toBe(0);
}

/** Excludes a request that a test holds open on purpose from `waitForRequests`. */
export function untrackRequest(page: Page, request: Request): void {
  pendingRequestsByPage.get(page)?.delete(request);
}
