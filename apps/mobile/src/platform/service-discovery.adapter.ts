import { Platform } from 'react-native';
import Zeroconf from 'react-native-zeroconf';
import type { ServiceDiscovery } from './service-discovery.types';

/** `NSBonjourServices` in app.config.ts lists it as `_orbitling._tcp`. */
const SERVICE_TYPE = { type: 'orbitling', protocol: 'tcp' };
/** Android's NSD can stall, so a scan that is still running after this time moves to the embedded mDNSResponder. */
const NSD_TIMEOUT_MS = 3000;

const scanServices: ServiceDiscovery['scanServices'] = (onService) => {
  // An instance runs one scan at a time.
  const scanner = new Zeroconf();
  scanner.on('resolved', ({ ipv4, port, txt = {} }) => onService({ ipv4, port, txt }));
  scanner.scan(SERVICE_TYPE);
  const timeoutId = setTimeout(() => {
    if (Platform.OS === 'android') scanner.scan({ ...SERVICE_TYPE, implType: 'DNSSD' });
  }, NSD_TIMEOUT_MS);
  return () => {
    clearTimeout(timeoutId);
    scanner.stop();
    scanner.removeDeviceListeners();
  };
};

export function createServiceDiscovery(): ServiceDiscovery {
  const zeroconf = new Zeroconf();
  return {
    checkLocalNetworkAccess: () => zeroconf.checkLocalNetworkAccess(SERVICE_TYPE).catch(() => 'unknown'),
    publishService: (announcement) => {
      const publication = zeroconf.publishService({ ...SERVICE_TYPE, ...announcement });
      // The system can rename the service. After a failed publication there is nothing to unpublish.
      return () => void publication.then(({ name }) => zeroconf.unpublishService(name)).catch(() => null);
    },
    scanServices,
  };
}
