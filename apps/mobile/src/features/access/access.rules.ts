import type { Entitlement } from '../../platform/billing.types';
import { OFFLINE_GRACE_MS } from '../../platform/billing/billing.constants';

export function isAccessLocked({ status }: Entitlement): boolean {
  return status === 'trialExpired' || status === 'lapsed';
}

/** When the app locks if the store is not queried again. It is infinite for a lifetime purchase, and 0 while locked. */
export function getAccessEndMs({ status, trialEndsAtMs, expiresAtMs, hasRenewingSubscription }: Entitlement): number {
  if (status === 'lifetime') return Infinity;
  if (status === 'trial') return trialEndsAtMs;
  if (expiresAtMs === null) return 0;
  return hasRenewingSubscription ? expiresAtMs + OFFLINE_GRACE_MS : expiresAtMs;
}

/** True once the trial or the paid period that `entitlement` reports is over. */
export function isCheckDue({ status, trialEndsAtMs, expiresAtMs }: Entitlement, nowMs: number): boolean {
  const deadlineMs = status === 'trial' ? trialEndsAtMs : expiresAtMs;
  return deadlineMs !== null && nowMs >= deadlineMs;
}

export function hasRedundantSubscription({ status, hasRenewingSubscription }: Entitlement): boolean {
  return status === 'lifetime' && hasRenewingSubscription;
}
