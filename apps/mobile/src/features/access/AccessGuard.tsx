import { createElement, useState, type ReactNode } from 'react';
import { loadPaywall } from './access.loaders';
import { LockedScreen } from './components/LockedScreen';
import { getRouteContent } from './route-access.rules';
import { useIsLocked } from './useEntitlement';

type AccessGuardProps = { routeName: string; isTab?: boolean; children: ReactNode };

/**
 * The app's one access check. It renders the Paywall in place of a locked route, so the route and its params are still
 * there after a purchase. A tab shows the notice instead, and the tab navigator opens the Paywall above it.
 */
export function AccessGuard({ routeName, isTab = false, children }: AccessGuardProps): ReactNode {
  const isLocked = useIsLocked();
  const [isAwaitingPurchase, setIsAwaitingPurchase] = useState(isLocked && !isTab);
  switch (getRouteContent({ routeName, isLocked, isAwaitingPurchase })) {
    case 'screen':
      return children;
    case 'notice':
      return <LockedScreen isTab={isTab} />;
    case 'paywall':
      return createElement(loadPaywall(), { onContinue: () => setIsAwaitingPurchase(false) });
  }
}
