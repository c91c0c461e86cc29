import { useEffect } from 'react';
import { useServices } from '../../platform/useServices';

export function useKeepAwake(isEnabled: boolean = true): void {
  const { keepAwake } = useServices();
  useEffect(() => (isEnabled ? keepAwake.acquireWakeLock() : undefined), [isEnabled, keepAwake]);
}
