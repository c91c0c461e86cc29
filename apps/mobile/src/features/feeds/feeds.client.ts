import type { Feed, FeedResponse } from '../../platform/feed.types';

const STATUS_OK = 200;
const STATUS_TOO_MANY_REQUESTS = 429;

/** The request reached no server, or its caller cancelled it. */
export class ConnectionError extends Error {}

export class RateLimitError extends Error {}

type RequestOptions = { timeoutMs: number; signal?: AbortSignal };

async function sendWithTimeout(feed: Feed, url: string, { timeoutMs, signal }: RequestOptions): Promise<FeedResponse> {
  if (signal?.aborted) throw new ConnectionError(`GET ${url} was cancelled`);
  const controller = new AbortController();
  signal?.addEventListener('abort', () => controller.abort());
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => {
      reject(new Error(`GET ${url} timed out after ${timeoutMs} ms`));
      controller.abort();
    }, timeoutMs);
    feed
      .sendRequest(url, controller.signal)
      .finally(() => clearTimeout(timeoutId))
      .then(resolve, (cause: unknown) => reject(new ConnectionError(`GET ${url} received no response`, { cause })));
  });
}

/** Rejects unless the response arrives in time, with status 200 and a JSON body. */
export async function fetchJson(feed: Feed, url: string, options: RequestOptions): Promise<unknown> {
  const { status, body } = await sendWithTimeout(feed, url, options);
  if (status === STATUS_TOO_MANY_REQUESTS) throw new RateLimitError(`GET ${url} was rate limited`);
  if (status !== STATUS_OK) throw new Error(`GET ${url} returned status ${status}`);
  return JSON.parse(body);
}
