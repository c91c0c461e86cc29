import type { ResolvedService, ServiceDiscovery } from '../../src/platform/service-discovery.types';
import type { LanInterface } from './lan';

const MULTICAST_GROUP = 'mdns';
/** The permission check of iOS advertises a service of the app's type that is not a game. */
const PERMISSION_PROBE: ResolvedService = { ipv4: ['192.168.255.254'], port: 9, txt: {} };

export function createFakeMdns({
  lan,
  getAddress,
  getConditions,
}: LanInterface): Omit<ServiceDiscovery, 'checkLocalNetworkAccess'> {
  const hasMulticast = (): boolean => !getConditions().isBlocked && !getConditions().isMulticastBlocked;
  return {
    publishService: ({ port, txt }) => {
      async function announceService(): Promise<void> {
        const service = { ipv4: [await getAddress()], port, txt };
        if (!hasMulticast()) return;
        lan.sendPacket(MULTICAST_GROUP, { kind: 'announce', service: PERMISSION_PROBE });
        lan.sendPacket(MULTICAST_GROUP, { kind: 'announce', service });
      }
      void announceService();
      return lan.addListener(MULTICAST_GROUP, ({ kind }) => {
        if (kind === 'query') void announceService();
      });
    },
    scanServices: (onService) => {
      if (hasMulticast()) lan.sendPacket(MULTICAST_GROUP, { kind: 'query' });
      return lan.addListener(MULTICAST_GROUP, (packet) => {
        if (packet.kind === 'announce' && hasMulticast()) onService(packet.service);
      });
    },
  };
}
