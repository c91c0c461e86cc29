type ServiceAnnouncement = { name: string; port: number; txt: Record<string, string> };

export type ResolvedService = { ipv4: string[]; port: number; txt: Record<string, string> };

/** mDNS for the app's own service type. Many networks block multicast, so a failure is silent. */
export type ServiceDiscovery = {
  /** Can show the system's prompt. On iOS, a prompt that stays unanswered for 5 s also gives `denied`. */
  checkLocalNetworkAccess: () => Promise<'granted' | 'denied' | 'unknown'>;
  /** Returns a function that unpublishes the service. */
  publishService: (announcement: ServiceAnnouncement) => () => void;
  /** Returns a function that stops the scan. A service can be reported more than once. */
  scanServices: (onService: (service: ResolvedService) => void) => () => void;
};
