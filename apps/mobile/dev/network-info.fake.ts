import type { NetworkInfo } from '../src/platform/network-info.types';
import type { FakeContext } from './fake-context.types';

/** The address is only a value for the other fakes. It is random so that two tabs differ. */
export function createFakeNetworkInfo(options: FakeContext['options']): NetworkInfo {
  const createOctet = (): number => 1 + Math.floor(Math.random() * 250);
  const wifiAddress = `192.168.${createOctet()}.${createOctet()}`;
  const isOnWifi = (): boolean => ['online', 'wifi-only'].includes(options.getState().network);
  return {
    getState: async () => ({
      isOnWifi: isOnWifi(),
      isInternetReachable: ['online', 'hotspot'].includes(options.getState().network),
    }),
    getIpAddress: async () => (isOnWifi() ? wifiAddress : '0.0.0.0'),
  };
}
