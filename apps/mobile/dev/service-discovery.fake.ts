import type { ServiceDiscovery } from '../src/platform/service-discovery.types';
import type { FakeContext } from './fake-context.types';
import { createAppInterface } from './lan/app-interface';
import { createFakeMdns } from './lan/mdns.fake';
import { createFakePermission } from './permission.fake';

const PROMPT_TIMEOUT_MS = 5000;

export function createFakeServiceDiscovery(context: FakeContext): ServiceDiscovery {
  const permission = createFakePermission(
    '"Orbitling" would like to find devices on your local network',
    () => context.options.getState().localNetwork,
  );
  return {
    ...createFakeMdns(createAppInterface(context)),
    checkLocalNetworkAccess: () =>
      new Promise((resolve) => {
        setTimeout(() => resolve('denied'), PROMPT_TIMEOUT_MS);
        void permission.request().then(resolve);
      }),
  };
}
