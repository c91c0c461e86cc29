import { IS_BROWSER } from '../browser/environment';
import type { FakeContext } from '../fake-context.types';
import { createLan, type LanInterface } from './lan';

/** The address that other devices use for a hotspot's provider, whose own `NetworkInfo` reads 0.0.0.0. */
const HOTSPOT_ADDRESS = '192.168.43.1';

/** The network of the app, the simulated devices and the other tabs of the browser. */
export const APP_LAN = createLan(IS_BROWSER ? new BroadcastChannel('orbitling-lan') : undefined);

export function createAppInterface({ options, networkInfo }: FakeContext): LanInterface {
  return {
    lan: APP_LAN,
    getAddress: async () => (options.getState().network === 'hotspot' ? HOTSPOT_ADDRESS : networkInfo.getIpAddress()),
    getConditions: () => {
      const { network, localNetwork, sockets, discovery } = options.getState();
      return {
        isBlocked: network === 'offline' || localNetwork === 'denied' || sockets === 'isolated',
        isMulticastBlocked: discovery === 'never-resolves',
        isPortInUse: sockets === 'port-in-use',
        isListenFailing: sockets === 'listen-failing',
      };
    },
  };
}
