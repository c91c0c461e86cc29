import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Services } from '../../platform/services.types';
import { useServices } from '../../platform/useServices';

type NetworkStatus = 'checking' | 'no-wifi' | 'network-denied' | 'ready';

type LocalNetworkModel = { status: NetworkStatus; onRetry: () => void; onConfirmHotspot: () => void };

async function checkNetwork({ networkInfo, serviceDiscovery }: Services, isHotspot: boolean): Promise<NetworkStatus> {
  const state = await networkInfo.getState().catch(() => null);
  if (!state?.isOnWifi && !isHotspot) return 'no-wifi';
  return (await serviceDiscovery.checkLocalNetworkAccess()) === 'denied' ? 'network-denied' : 'ready';
}

/** `ready` is final. A device that provides a hotspot reports no Wi-Fi, so the user has to confirm that case. */
export function useLocalNetwork(): LocalNetworkModel {
  const services = useServices();
  const [status, setStatus] = useState<NetworkStatus>('checking');
  const [isHotspot, setIsHotspot] = useState(false);
  const isReady = status === 'ready';

  const runCheck = useCallback(() => {
    void checkNetwork(services, isHotspot).then((result) =>
      setStatus((current) => (current === 'ready' ? current : result)),
    );
  }, [isHotspot, services]);

  useEffect(() => {
    if (isReady) return;
    runCheck();
    // iOS becomes `active` again after its permission prompt, as well as after a visit to the settings.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') runCheck();
    });
    return () => subscription.remove();
  }, [isReady, runCheck]);

  return { status, onRetry: runCheck, onConfirmHotspot: () => setIsHotspot(true) };
}
