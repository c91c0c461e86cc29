import type { Feed, FeedResponse } from '../src/platform/feed.types';
import type { FakeContext } from './fake-context.types';
import { createAsteroidsResponse } from './feeds/asteroids.response';
import type { FakeRequest } from './feeds/fake-request.types';
import { createKpResponse } from './feeds/kp.response';
import { createLaunchesResponse } from './feeds/launches.response';
import { createStationResponse } from './feeds/station.response';
import type { FakeOptions } from './options';

export type FakeFeed = Feed & { requests: { url: string; signal: AbortSignal }[] };

const PROVIDERS = [
  { origin: 'https://api.wheretheiss.at/', createBody: createStationResponse },
  { origin: 'https://services.swpc.noaa.gov/', createBody: createKpResponse },
  { origin: 'https://ssd-api.jpl.nasa.gov/', createBody: createAsteroidsResponse },
  { origin: 'https://ll.thespacedevs.com/', createBody: createLaunchesResponse },
];

const DELAYS_MS: Partial<Record<FakeOptions['feed'], number>> = { slow: 3000, 'timing-out': 60_000 };

const FAILURE_RESPONSES: Partial<Record<FakeOptions['feed'], FeedResponse>> = {
  failing: { status: 503, body: '<html><body>Service Unavailable</body></html>' },
  'rate-limited': { status: 429, body: '{"detail":"Request was throttled. Expected available in 900 seconds."}' },
  'captive-portal': { status: 200, body: '<html><body>Sign in to the school network</body></html>' },
  'unexpected-shape': { status: 200, body: '[["time_tag","kp"],["2026-02-09 15:00:00","2.33"]]' },
};

function waitUnlessAborted(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timeoutId);
      reject(new Error('Aborted'));
    });
  });
}

export function createResponse(request: FakeRequest): FeedResponse {
  const provider = PROVIDERS.find(({ origin }) => request.url.startsWith(origin));
  if (!provider) return { status: 404, body: 'Not Found' };
  return FAILURE_RESPONSES[request.options.feed] ?? { status: 200, body: JSON.stringify(provider.createBody(request)) };
}

/** Answers in each provider's format and opens no connection. */
export function createFakeFeed({ options, clock, networkInfo }: FakeContext): FakeFeed {
  const requests: FakeFeed['requests'] = [];
  return {
    requests,
    sendRequest: async (url, signal) => {
      requests.push({ url, signal });
      if (!(await networkInfo.getState()).isInternetReachable) throw new TypeError('Network request failed');
      const delayMs = DELAYS_MS[options.getState().feed];
      if (delayMs !== undefined) await waitUnlessAborted(delayMs, signal);
      return createResponse({ url, now: clock.getNow(), options: options.getState() });
    },
  };
}
