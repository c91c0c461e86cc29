import type { StoreBillingModule, StorePurchase } from '../modules/store-billing/store-billing.types';
import { PLANS, PRODUCT_IDS } from '../src/platform/billing/billing.constants';
import { createStoreError } from '../src/platform/billing/store-error.rules';
import type { FakeContext } from './fake-context.types';
import type { FakeOptions } from './options';

const SLOW_DELAY_MS = 3000;
const PRICES = { monthly: '$4.99', yearly: '$29.99', lifetime: '$69.99' };

type StoreAccount = { getPurchases: () => StorePurchase[]; addPurchase: (purchase: StorePurchase) => void };

export function createPurchase(productId: string, purchasedAtMs: number): StorePurchase {
  return { productId, purchasedAtMs, isAutoRenewing: productId !== PRODUCT_IDS.lifetime, isPending: false };
}

/** Stands in for the native module. Like Google Play, it reports no expiry and lists pending purchases. */
export function createFakeStore(
  { options, clock, networkInfo }: FakeContext,
  account: StoreAccount,
): StoreBillingModule {
  const hasState = (state: FakeOptions['billing']): boolean => options.getState().billing === state;

  async function connectToStore(): Promise<void> {
    if (hasState('slow')) await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
    const { isInternetReachable } = await networkInfo.getState();
    if (!isInternetReachable || hasState('offline') || hasState('offline-empty')) {
      throw createStoreError('ERR_STORE_UNREACHABLE', 'The fake store is offline');
    }
  }

  return {
    getProducts: async () => {
      await connectToStore();
      return PLANS.map((plan) => ({ productId: PRODUCT_IDS[plan], displayPrice: PRICES[plan] }));
    },
    purchaseProduct: async (productId) => {
      await connectToStore();
      if (hasState('refusing')) throw createStoreError('ERR_STORE_NOT_ALLOWED', `Refused ${productId}`);
      if (hasState('cancelled')) throw createStoreError('ERR_STORE_CANCELLED', `Cancelled ${productId}`);
      const purchase = { ...createPurchase(productId, clock.getNow().getTime()), isPending: hasState('pending') };
      account.addPurchase(purchase);
      return [purchase];
    },
    getPurchases: async () => {
      if (hasState('offline')) throw createStoreError('ERR_STORE_UNREACHABLE', 'The fake store has no cache');
      return hasState('offline-empty') ? [] : account.getPurchases();
    },
    syncPurchases: connectToStore,
    finishPurchases: async () => {},
    addListener: (_eventName, listener) => ({
      remove: options.subscribe((current, previous) => current.billing !== previous.billing && listener()),
    }),
  };
}
