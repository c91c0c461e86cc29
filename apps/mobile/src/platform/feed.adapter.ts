import manifest from '../../package.json';
import publisher from '../../publisher.json';
import type { Feed } from './feed.types';

// JPL asks every client for its product, version and contact address.
const USER_AGENT = `Orbitling/${manifest.version} (${publisher.contactEmail})`;

export function createFeed(): Feed {
  return {
    sendRequest: async (url, signal) => {
      const headers = { Accept: 'application/json', 'User-Agent': USER_AGENT };
      const response = await fetch(url, { headers, signal, credentials: 'omit' });
      return { status: response.status, body: await response.text() };
    },
  };
}
