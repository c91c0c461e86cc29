import { subDays } from 'date-fns/subDays';
import { z } from 'zod/v3';
import type { Billing } from '../src/platform/billing.types';
import { BILLING_KEY_PREFIX, PRODUCT_IDS, TRIAL_DAYS } from '../src/platform/billing/billing.constants';
import { createStoreBilling } from '../src/platform/billing/billing.service';
import { ENTITLEMENT_RECORD } from '../src/platform/billing/entitlement.repository';
import { startTrial } from '../src/platform/billing/entitlement.rules';
import { mergePurchases } from '../src/platform/billing/purchases.rules';
import { RecordStore } from '../src/platform/records/record.store';
import type { RecordDefinition } from '../src/platform/records/record.types';
import type { FakeContext } from './fake-context.types';
import type { FakeOptions } from './options';
import { createFakeStore, createPurchase } from './store-billing.fake';

type BillingState = FakeOptions['billing'];

/** These states replace the account and the trial. The others keep both, and change how the store answers. */
const OWNED_PRODUCT_IDS: Partial<Record<BillingState, string[]>> = {
  trial: [],
  expired: [],
  lapsed: [],
  subscribed: [PRODUCT_IDS.yearly],
  lifetime: [PRODUCT_IDS.lifetime],
};

const accountSchema = z.object({
  seededState: z.string().nullable(),
  purchases: z
    .object({ productId: z.string(), purchasedAtMs: z.number(), isAutoRenewing: z.boolean(), isPending: z.boolean() })
    .array(),
});

/** Stored, so that a test purchase survives a reload as a real one does. */
const ACCOUNT_RECORD: RecordDefinition<z.infer<typeof accountSchema>> = {
  key: `${BILLING_KEY_PREFIX}fake-account`,
  schema: accountSchema,
  initialValue: { seededState: null, purchases: [] },
};

function seedState(records: RecordStore, state: BillingState, now: Date): void {
  const purchases = OWNED_PRODUCT_IDS[state]?.map((productId) => createPurchase(productId, subDays(now, 1).getTime()));
  if (!purchases) return;
  const firstLaunch = state === 'trial' ? now : subDays(now, TRIAL_DAYS + 1);
  const cache = { ...startTrial(firstLaunch.getTime()), hasEverPurchased: state === 'lapsed' };
  records.write(ACCOUNT_RECORD, { seededState: state, purchases });
  records.write(ENTITLEMENT_RECORD, mergePurchases(cache, purchases));
}

function startBilling(context: FakeContext): Billing {
  const { options, clock, networkInfo, storage } = context;
  const records = new RecordStore(storage);
  // Subscribed before the store's own listener, which has to see the seeded account.
  options.subscribe((current, previous) => {
    if (current.billing !== previous.billing) seedState(records, current.billing, clock.getNow());
  });
  const store = createFakeStore(context, {
    getPurchases: () => records.read(ACCOUNT_RECORD).purchases,
    addPurchase: (purchase) => {
      const account = records.read(ACCOUNT_RECORD);
      records.write(ACCOUNT_RECORD, { ...account, purchases: [...account.purchases, purchase] });
    },
  });
  const billing = createStoreBilling({ store, records, clock, networkInfo });

  const state = options.getState().billing;
  const needsNewTrial = state === 'trial' && billing.getCachedEntitlement().status === 'trialExpired';
  if (needsNewTrial || records.read(ACCOUNT_RECORD).seededState !== state) seedState(records, state, clock.getNow());
  return billing;
}

/** The shipped billing logic over a fake store. It starts on first use, after a scenario has replaced the storage. */
export function createFakeBilling(context: FakeContext): Billing {
  let billing: Billing | undefined;
  const getBilling = (): Billing => (billing ??= startBilling(context));
  return {
    getProducts: () => getBilling().getProducts(),
    purchase: (productId) => getBilling().purchase(productId),
    restore: () => getBilling().restore(),
    getEntitlement: () => getBilling().getEntitlement(),
    getCachedEntitlement: () => getBilling().getCachedEntitlement(),
    addChangeListener: (listener) => getBilling().addChangeListener(listener),
  };
}
