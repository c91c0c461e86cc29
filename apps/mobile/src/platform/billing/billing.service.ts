import { shallow } from 'zustand/vanilla/shallow';
import type { StoreBillingModule, StorePurchase } from '../../../modules/store-billing/store-billing.types';
import type { Billing, Entitlement, Product, PurchaseOutcome } from '../billing.types';
import type { Clock } from '../clock.types';
import type { NetworkInfo } from '../network-info.types';
import type { RecordStore } from '../records/record.store';
import { PLANS, PRODUCT_IDS, TRIAL_DAYS } from './billing.constants';
import { ENTITLEMENT_RECORD } from './entitlement.repository';
import { advanceTrial, resolveEntitlement, startTrial } from './entitlement.rules';
import type { EntitlementCache } from './entitlement.schema';
import { isPaidPurchase, mergePurchases, replacePurchases } from './purchases.rules';
import { createStoreError, getStoreFailure } from './store-error.rules';

type BillingDependencies = { store: StoreBillingModule; records: RecordStore; clock: Clock; networkInfo: NetworkInfo };

/** The trial timer and the cached entitlement, over a store that only reports purchases. */
export function createStoreBilling({ store, records, clock, networkInfo }: BillingDependencies): Billing {
  const listeners = new Set<(entitlement: Entitlement) => void>();
  let lastEntitlement: Entitlement | undefined;
  /** Increases with each query and purchase. Only the latest query may remove access. */
  let latestRequestId = 0;

  function updateCache(update: (cache: EntitlementCache, nowMs: number) => EntitlementCache): Entitlement {
    const nowMs = clock.getNow().getTime();
    const cache = update(advanceTrial(records.read(ENTITLEMENT_RECORD) ?? startTrial(nowMs), nowMs), nowMs);
    records.write(ENTITLEMENT_RECORD, cache);
    const entitlement = resolveEntitlement(cache, nowMs);
    if (!shallow(entitlement, lastEntitlement)) {
      lastEntitlement = entitlement;
      for (const listener of listeners) listener(entitlement);
    }
    return entitlement;
  }

  function getCachedEntitlement(): Entitlement {
    return updateCache((cache) => cache);
  }

  function grantPurchases(purchases: StorePurchase[]): void {
    updateCache((cache) => mergePurchases(cache, purchases));
    store.finishPurchases().catch(() => {
      // The next query tries again.
    });
  }

  async function getProducts(): Promise<Product[]> {
    if (!(await networkInfo.getState()).isInternetReachable) {
      throw createStoreError('ERR_STORE_UNREACHABLE', 'isInternetReachable is false');
    }
    const storeProducts = await store.getProducts(Object.values(PRODUCT_IDS));
    if (storeProducts.length === 0) throw createStoreError('ERR_STORE_UNREACHABLE', 'getProducts returned no product');
    return PLANS.flatMap((plan) => {
      const storeProduct = storeProducts.find(({ productId }) => productId === PRODUCT_IDS[plan]);
      return storeProduct ? { ...storeProduct, plan, trialDays: TRIAL_DAYS } : [];
    });
  }

  /** iOS reports Wi-Fi without internet as reachable, so the store has to answer a product query too. */
  function isStoreReachable(): Promise<boolean> {
    return getProducts().then(
      () => true,
      () => false,
    );
  }

  async function queryPurchases(): Promise<{ productIds: string[]; isReachable: boolean }> {
    latestRequestId += 1;
    const requestId = latestRequestId;
    const purchases = await store.getPurchases();
    grantPurchases(purchases);
    const isReachable = await isStoreReachable();
    if (isReachable && requestId === latestRequestId) {
      updateCache((cache, nowMs) => replacePurchases(cache, purchases, nowMs));
    }
    return { productIds: purchases.filter(isPaidPurchase).map(({ productId }) => productId), isReachable };
  }

  async function getEntitlement(): Promise<Entitlement> {
    // A passed deadline takes effect before the store answers.
    getCachedEntitlement();
    return queryPurchases().then(getCachedEntitlement, getCachedEntitlement);
  }

  async function purchaseProduct(productId: string): Promise<PurchaseOutcome> {
    try {
      const purchases = await store.purchaseProduct(productId);
      latestRequestId += 1;
      grantPurchases(purchases);
      const isPaid = purchases.some((purchase) => purchase.productId === productId && isPaidPurchase(purchase));
      return isPaid ? 'purchased' : 'pending';
    } catch (error) {
      if (getStoreFailure(error) === 'cancelled') return 'cancelled';
      throw error;
    }
  }

  async function restorePurchases(): Promise<string[]> {
    await store.syncPurchases();
    const { productIds, isReachable } = await queryPurchases();
    if (productIds.length === 0 && !isReachable) {
      throw createStoreError(
        'ERR_STORE_UNREACHABLE',
        'getPurchases returned no purchase while the store was unreachable',
      );
    }
    return productIds;
  }

  store.addListener('onPurchasesChange', () => void getEntitlement());

  return {
    getProducts,
    purchase: purchaseProduct,
    restore: restorePurchases,
    getEntitlement,
    getCachedEntitlement,
    addChangeListener: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
