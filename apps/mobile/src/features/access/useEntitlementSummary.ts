import { useNow } from '../../platform/useNow';
import { describeEntitlement } from './access.messages';
import { useEntitlement } from './useEntitlement';

export function useEntitlementSummary(): { title: string; detail: string } {
  return describeEntitlement(useEntitlement(), useNow());
}
