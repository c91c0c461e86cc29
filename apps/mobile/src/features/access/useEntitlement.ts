import { createContext } from 'react';
import type { Entitlement } from '../../platform/billing.types';
import { useRequiredContext } from '../../platform/useRequiredContext';
import { isAccessLocked } from './access.rules';

export const EntitlementContext = createContext<Entitlement | null>(null);

export function useEntitlement(): Entitlement {
  return useRequiredContext(EntitlementContext, 'EntitlementContext');
}

export function useIsLocked(): boolean {
  return isAccessLocked(useEntitlement());
}
