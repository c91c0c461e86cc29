export type Plan = 'monthly' | 'yearly' | 'lifetime';

export type Product = {
  productId: string;
  plan: Plan;
  /** The store's own price string. */
  displayPrice: string;
  trialDays: number;
};

export type Entitlement = {
  status: 'trial' | 'trialExpired' | 'subscribed' | 'lifetime' | 'lapsed';
  trialEndsAtMs: number;
  /** The product that gives access. Null unless the status is `subscribed` or `lifetime`. */
  productId: string | null;
  /** The end of the paid period. Null unless the status is `subscribed`. */
  expiresAtMs: number | null;
  /** Can be true with the status `lifetime`, because that purchase does not cancel a subscription. */
  hasRenewingSubscription: boolean;
};

/** `pending` awaits approval or payment, and completes through the change listener. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

export type StoreFailure =
  'cancelled' | 'unreachable' | 'not-allowed' | 'product-unavailable' | 'unverified' | 'failed';

/** `getProducts`, `purchase` and `restore` can reject; `getStoreFailure` classifies the error. */
export type Billing = {
  getProducts: () => Promise<Product[]>;
  /** Opens the store sheet, so callers pass the parent gate first. */
  purchase: (productId: string) => Promise<PurchaseOutcome>;
  /** Resolves with the ids of the owned products. */
  restore: () => Promise<string[]>;
  /** Queries the store. Never rejects: without an answer it resolves with the cached entitlement. */
  getEntitlement: () => Promise<Entitlement>;
  /** The entitlement at this moment, without a store call. */
  getCachedEntitlement: () => Entitlement;
  /** Returns a function that removes `listener`. */
  addChangeListener: (listener: (entitlement: Entitlement) => void) => () => void;
};
