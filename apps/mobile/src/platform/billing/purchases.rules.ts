import { addMonths } from 'date-fns/addMonths';
import type { StorePurchase } from '../../../modules/store-billing/store-billing.types';
import type { Plan } from '../billing.types';
import { PLANS, PRODUCT_IDS } from './billing.constants';
import type { EntitlementCache, OwnedProduct } from './entitlement.schema';

export function findPlan(productId: string | null): Plan | undefined {
  return PLANS.find((plan) => PRODUCT_IDS[plan] === productId);
}

export function isPaidPurchase({ productId, isPending }: StorePurchase): boolean {
  return !isPending && findPlan(productId) !== undefined;
}

function getExpiryMs({ productId, purchasedAtMs, expiresAtMs }: StorePurchase, lastCheckedAtMs: number): number | null {
  const plan = findPlan(productId);
  if (plan === 'lifetime') return null;
  // A subscription that a reachable store lists was valid at that time, whatever its expiry says.
  if (expiresAtMs !== undefined) return Math.max(expiresAtMs, lastCheckedAtMs);

  // Google Play reports no expiry: take the first renewal date after the last check.
  const periodMonths = plan === 'yearly' ? 12 : 1;
  let monthCount = periodMonths;
  while (addMonths(purchasedAtMs, monthCount).getTime() <= lastCheckedAtMs) monthCount += periodMonths;
  return addMonths(purchasedAtMs, monthCount).getTime();
}

function compareByLatestExpiry(first: OwnedProduct, second: OwnedProduct): number {
  return (second.expiresAtMs ?? Number.MAX_SAFE_INTEGER) - (first.expiresAtMs ?? Number.MAX_SAFE_INTEGER);
}

/** For an answer that may come from the store's own cache: it can add or extend access, and never removes any. */
export function mergePurchases(cache: EntitlementCache, purchases: readonly StorePurchase[]): EntitlementCache {
  const listedProducts = purchases.filter(isPaidPurchase).map((purchase) => ({
    productId: purchase.productId,
    expiresAtMs: getExpiryMs(purchase, cache.lastCheckedAtMs),
    isAutoRenewing: purchase.isAutoRenewing,
  }));
  const ownedProducts = [...listedProducts, ...cache.ownedProducts]
    .sort(compareByLatestExpiry)
    .filter(
      (product, index, products) => products.findIndex(({ productId }) => productId === product.productId) === index,
    );
  return { ...cache, ownedProducts, hasEverPurchased: cache.hasEverPurchased || ownedProducts.length > 0 };
}

/** For the answer of a reachable store: what it does not list is no longer owned. */
export function replacePurchases(
  cache: EntitlementCache,
  purchases: readonly StorePurchase[],
  nowMs: number,
): EntitlementCache {
  return mergePurchases({ ...cache, ownedProducts: [], lastCheckedAtMs: nowMs }, purchases);
}
