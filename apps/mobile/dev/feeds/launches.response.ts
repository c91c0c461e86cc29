import { addHours } from 'date-fns/addHours';
import type { FakeRequest } from './fake-request.types';

/** The shape of Launch Library 2.3.0. */
export function createLaunchesResponse({ now }: FakeRequest): unknown {
  const launch = {
    id: 'practice-1',
    name: 'Electron | Practice Flight',
    net: addHours(now, 5).toISOString(),
    net_precision: { id: 1 },
    status: { id: 1 },
  };
  return { count: 1, next: null, previous: null, results: [launch] };
}
