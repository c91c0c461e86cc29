import type { GameServices } from '../../src/features/multiplayer/multiplayer.types';
import { createClock } from '../../src/platform/clock.adapter';
import { createSocketTransport } from '../../src/platform/socket-transport';
import { createFakeRandomSource } from '../random-source.fake';
import type { Lan, LanInterface, LinkConditions } from './lan';
import { createFakeMdns } from './mdns.fake';
import { createFakeSocketLibrary } from './socket-library.fake';

/** A change to `conditions` applies to the next packet. */
type LanDevice = GameServices & { conditions: LinkConditions };

let deviceCount = 0;

/** Another phone on `lan`, without screens. */
export function createLanDevice(lan: Lan, initialConditions: Partial<LinkConditions> = {}): LanDevice {
  deviceCount += 1;
  const address = `192.168.0.${1 + (deviceCount % 254)}`;
  const conditions = {
    isBlocked: false,
    isMulticastBlocked: false,
    isPortInUse: false,
    isListenFailing: false,
    ...initialConditions,
  };
  const lanInterface: LanInterface = { lan, getAddress: async () => address, getConditions: () => conditions };
  return {
    conditions,
    clock: createClock(),
    randomSource: createFakeRandomSource(undefined),
    networkInfo: { getIpAddress: lanInterface.getAddress },
    tcpTransport: createSocketTransport(createFakeSocketLibrary(lanInterface), address),
    serviceDiscovery: createFakeMdns(lanInterface),
  };
}
