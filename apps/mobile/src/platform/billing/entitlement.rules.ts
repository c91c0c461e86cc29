import type { Entitlement } from '../billing.types';
import { OFFLINE_GRACE_MS, TRIAL_DURATION_MS } from './billing.constants';
import type { EntitlementCache, OwnedProduct } from './entitlement.schema';

export function startTrial(nowMs: number): EntitlementCache {
  return {
    trialEndsAtMs: nowMs + TRIAL_DURATION_MS,
    trialClockMs: nowMs,
    ownedProducts: [],
    hasEverPurchased: false,
    lastCheckedAtMs: nowMs,
  };
}

function hasTrialEnded({ trialClockMs, trialEndsAtMs }: EntitlementCache): boolean {
  return trialClockMs >= trialEndsAtMs;
}

/** A clock that moved back moves the end of a running trial back by as much, so the remaining time never grows. */
export function advanceTrial(cache: EntitlementCache, nowMs: number): EntitlementCache {
  if (hasTrialEnded(cache)) return cache;
  const rollbackMs = Math.max(0, cache.trialClockMs - nowMs);
  return { ...cache, trialClockMs: nowMs, trialEndsAtMs: cache.trialEndsAtMs - rollbackMs };
}

function getStatus(cache: EntitlementCache, activeProduct: OwnedProduct | undefined): Entitlement['status'] {
  if (activeProduct) return activeProduct.expiresAtMs === null ? 'lifetime' : 'subscribed';
  if (!hasTrialEnded(cache)) return 'trial';
  return cache.hasEverPurchased ? 'lapsed' : 'trialExpired';
}

/** `cache` has been through `advanceTrial` for `nowMs`. */
export function resolveEntitlement(cache: EntitlementCache, nowMs: number): Entitlement {
  const activeProducts = cache.ownedProducts.filter(
    ({ expiresAtMs }) => expiresAtMs === null || nowMs < expiresAtMs + OFFLINE_GRACE_MS,
  );
  const [activeProduct] = activeProducts;
  return {
    status: getStatus(cache, activeProduct),
    trialEndsAtMs: cache.trialEndsAtMs,
    productId: activeProduct?.productId ?? null,
    expiresAtMs: activeProduct?.expiresAtMs ?? null,
    hasRenewingSubscription: activeProducts.some(({ isAutoRenewing }) => isAutoRenewing),
  };
}
