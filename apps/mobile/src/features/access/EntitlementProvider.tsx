import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useIsAppActive } from '../../platform/useIsAppActive';
import { useServices } from '../../platform/useServices';
import { isCheckDue } from './access.rules';
import { EntitlementContext } from './useEntitlement';

const DEADLINE_POLL_INTERVAL_MS = 60_000;

/** Starts from the cached entitlement, and queries the store at launch, on return to the foreground and past a deadline. */
export function EntitlementProvider({ children }: { children: ReactNode }): ReactElement {
  const { billing, clock } = useServices();
  const isAppActive = useIsAppActive();
  const [entitlement, setEntitlement] = useState(billing.getCachedEntitlement);

  useEffect(() => billing.addChangeListener(setEntitlement), [billing]);

  useEffect(() => {
    if (isAppActive) void billing.getEntitlement();
  }, [billing, isAppActive]);

  useEffect(() => {
    if (!isAppActive) return;
    const intervalId = setInterval(() => {
      if (isCheckDue(entitlement, clock.getNow().getTime())) void billing.getEntitlement();
    }, DEADLINE_POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [billing, clock, entitlement, isAppActive]);

  return <EntitlementContext value={entitlement}>{children}</EntitlementContext>;
}
