import { createMemoryStorage } from '../../../dev/key-value-storage.fake';
import { RecordStore } from '../records/record.store';
import { PRODUCT_IDS } from './billing.constants';
import { createStoreBilling } from './billing.service';
import { createStoreError, getStoreFailure } from './store-error.rules';

const FIRST_LAUNCH = '2027-01-01T12:00Z';
const PAID = { purchasedAtMs: Date.parse(FIRST_LAUNCH), isAutoRenewing: true, isPending: false };
const PURCHASES = {
  lifetime: { ...PAID, productId: PRODUCT_IDS.lifetime, isAutoRenewing: false },
  iosMonthly: { ...PAID, productId: PRODUCT_IDS.monthly, expiresAtMs: Date.parse('2027-02-01T12:00Z') },
  androidMonthly: { ...PAID, productId: PRODUCT_IDS.monthly },
  androidYearly: { ...PAID, productId: PRODUCT_IDS.yearly },
};

/** The app has been launched once, online, at FIRST_LAUNCH. `device` can be changed afterwards. */
async function launchBilling(purchases = []) {
  const device = { now: FIRST_LAUNCH, isOnline: true, purchases };
  const storage = createMemoryStorage();
  const store = {
    getProducts: jest.fn(async (productIds) => productIds.map((productId) => ({ productId, displayPrice: '4,99 €' }))),
    getPurchases: jest.fn(async () => device.purchases),
    purchaseProduct: jest.fn(async () => [PURCHASES.lifetime]),
    syncPurchases: jest.fn(async () => {}),
    finishPurchases: jest.fn(async () => {}),
    addListener: jest.fn(),
  };
  const restartBilling = () =>
    createStoreBilling({
      store,
      records: new RecordStore(storage),
      clock: { getNow: () => new Date(device.now) },
      networkInfo: { getState: async () => ({ isInternetReachable: device.isOnline }) },
    });
  const billing = restartBilling();
  await billing.getEntitlement();
  function getEntitlementAfter(changes) {
    Object.assign(device, changes);
    return billing.getEntitlement();
  }
  return { billing, device, store, restartBilling, getEntitlementAfter };
}

describe('status', () => {
  test.each([
    ['nothing', 'online', 'empty', '2027-01-08T11:59Z', 'trial'],
    ['nothing', 'online', 'empty', '2027-01-08T12:01Z', 'trialExpired'],
    ['nothing', 'offline', 'empty', '2027-01-08T11:59Z', 'trial'],
    ['nothing', 'offline', 'empty', '2027-01-08T12:01Z', 'trialExpired'],
    ['nothing', 'offline', 'error', '2027-01-08T11:59Z', 'trial'],
    ['nothing', 'offline', 'error', '2027-01-08T12:01Z', 'trialExpired'],
    ['iosMonthly', 'online', 'empty', '2027-01-08T11:59Z', 'trial'],
    ['iosMonthly', 'online', 'empty', '2027-01-08T12:01Z', 'lapsed'],
    ['iosMonthly', 'online', 'unchanged', '2027-02-01T11:59Z', 'subscribed'],
    ['iosMonthly', 'online', 'empty', '2027-02-01T12:01Z', 'lapsed'],
    ['iosMonthly', 'online', 'unchanged', '2027-02-04T12:01Z', 'subscribed'],
    ['iosMonthly', 'online', 'error', '2027-02-04T11:59Z', 'subscribed'],
    ['iosMonthly', 'online', 'error', '2027-02-04T12:01Z', 'lapsed'],
    ['iosMonthly', 'offline', 'empty', '2027-02-01T11:59Z', 'subscribed'],
    ['iosMonthly', 'offline', 'empty', '2027-02-01T12:01Z', 'subscribed'],
    ['iosMonthly', 'offline', 'empty', '2027-02-04T11:59Z', 'subscribed'],
    ['iosMonthly', 'offline', 'empty', '2027-02-04T12:01Z', 'lapsed'],
    ['iosMonthly', 'offline', 'unchanged', '2027-02-04T12:01Z', 'lapsed'],
    ['androidMonthly', 'online', 'unchanged', '2027-02-04T12:01Z', 'subscribed'],
    ['androidMonthly', 'online', 'empty', '2027-02-01T12:01Z', 'lapsed'],
    ['androidMonthly', 'offline', 'unchanged', '2027-02-04T11:59Z', 'subscribed'],
    ['androidMonthly', 'offline', 'unchanged', '2027-02-04T12:01Z', 'lapsed'],
    ['androidYearly', 'offline', 'error', '2028-01-04T11:59Z', 'subscribed'],
    ['androidYearly', 'offline', 'error', '2028-01-04T12:01Z', 'lapsed'],
    ['lifetime', 'online', 'unchanged', '2047-01-01T12:00Z', 'lifetime'],
    ['lifetime', 'offline', 'empty', '2047-01-01T12:00Z', 'lifetime'],
    ['lifetime', 'offline', 'error', '2047-01-01T12:00Z', 'lifetime'],
    ['lifetime', 'online', 'empty', '2027-01-08T12:01Z', 'lapsed'],
  ])('owning %s, %s with an %s answer at %s, is %s', async (owned, network, answer, now, expectedStatus) => {
    const { store, getEntitlementAfter } = await launchBilling(owned === 'nothing' ? [] : [PURCHASES[owned]]);
    if (answer === 'empty') store.getPurchases.mockResolvedValue([]);
    if (answer === 'error') store.getPurchases.mockRejectedValue(new Error('Service unavailable'));

    expect(await getEntitlementAfter({ now, isOnline: network === 'online' })).toMatchObject({
      status: expectedStatus,
    });
  });

  test('an empty answer on Wi-Fi without internet is not a lapse', async () => {
    const { store, getEntitlementAfter } = await launchBilling([PURCHASES.lifetime]);
    store.getProducts.mockRejectedValue(createStoreError('ERR_STORE_UNREACHABLE', 'Timeout'));

    expect(await getEntitlementAfter({ purchases: [] })).toMatchObject({ status: 'lifetime' });
  });

  test('the cached entitlement survives a restart', async () => {
    const { restartBilling } = await launchBilling([PURCHASES.iosMonthly]);

    expect(restartBilling().getCachedEntitlement()).toMatchObject({
      status: 'subscribed',
      productId: PRODUCT_IDS.monthly,
    });
  });

  test('the Android expiry is the first renewal date after the last check', async () => {
    const { getEntitlementAfter } = await launchBilling([PURCHASES.androidMonthly]);

    expect(await getEntitlementAfter({ now: '2027-04-10T08:00Z' })).toMatchObject({
      expiresAtMs: Date.parse('2027-05-01T12:00Z'),
    });
  });

  test('a lifetime purchase outranks a subscription that still renews', async () => {
    const { billing } = await launchBilling([PURCHASES.iosMonthly, PURCHASES.lifetime]);

    expect(billing.getCachedEntitlement()).toMatchObject({ status: 'lifetime', hasRenewingSubscription: true });
  });

  test.each([
    ['a pending purchase', { ...PURCHASES.lifetime, isPending: true }],
    ['an unknown product', { ...PAID, productId: 'other_product' }],
  ])('%s gives no access', async (_, purchase) => {
    const { getEntitlementAfter } = await launchBilling([purchase]);

    expect(await getEntitlementAfter({ now: '2027-01-09T12:00Z' })).toMatchObject({ status: 'trialExpired' });
  });
});

describe('a clock moved back', () => {
  test('does not reopen an ended trial, even after a restart', async () => {
    const { device, restartBilling, getEntitlementAfter } = await launchBilling();
    await getEntitlementAfter({ now: '2027-01-08T12:01Z' });

    device.now = '2027-01-02T12:00Z';

    expect(restartBilling().getCachedEntitlement().status).toBe('trialExpired');
  });

  test('keeps the remaining time of a running trial', async () => {
    const { getEntitlementAfter } = await launchBilling();
    await getEntitlementAfter({ now: '2027-01-06T12:00Z' });

    expect(await getEntitlementAfter({ now: '2020-06-01T12:00Z' })).toMatchObject({
      status: 'trial',
      trialEndsAtMs: Date.parse('2020-06-03T12:00Z'),
    });
  });

  test('reopens a subscription that a wrong clock had ended offline', async () => {
    const { getEntitlementAfter } = await launchBilling([PURCHASES.iosMonthly]);
    await getEntitlementAfter({ now: '2037-01-01T12:00Z', isOnline: false });

    expect(await getEntitlementAfter({ now: '2027-01-20T12:00Z' })).toMatchObject({ status: 'subscribed' });
  });
});

describe('products', () => {
  test("have the store's price string and the trial length", async () => {
    const { billing } = await launchBilling();

    expect(await billing.getProducts()).toEqual(
      ['monthly', 'yearly', 'lifetime'].map((plan) => ({
        plan,
        productId: PRODUCT_IDS[plan],
        displayPrice: '4,99 €',
        trialDays: 7,
      })),
    );
  });

  test('an empty list means that the store is unreachable', async () => {
    const { billing, store } = await launchBilling();
    store.getProducts.mockResolvedValue([]);

    expect(await billing.getProducts().catch(getStoreFailure)).toBe('unreachable');
  });
});

describe('a purchase', () => {
  test('is saved before the store is told to finish it', async () => {
    const { billing, store, restartBilling } = await launchBilling();
    store.finishPurchases.mockImplementation(async () => restartBilling().getCachedEntitlement().status);

    await billing.purchase(PRODUCT_IDS.lifetime);

    expect(await store.finishPurchases.mock.results.at(-1).value).toBe('lifetime');
  });

  test('succeeds although finishing it fails', async () => {
    const { billing, store } = await launchBilling();
    store.finishPurchases.mockRejectedValue(new Error('Service disconnected'));

    expect(await billing.purchase(PRODUCT_IDS.lifetime)).toBe('purchased');
  });

  test('is finished again with each query', async () => {
    const { billing, store } = await launchBilling([PURCHASES.lifetime]);

    await billing.getEntitlement();

    expect(store.finishPurchases).toHaveBeenCalledTimes(2);
  });

  test.each([
    ['iOS', []],
    ['Android', [{ ...PURCHASES.lifetime, isPending: true }]],
  ])('that awaits approval on %s is pending', async (_, purchases) => {
    const { billing, store } = await launchBilling();
    store.purchaseProduct.mockResolvedValue(purchases);

    expect(await billing.purchase(PRODUCT_IDS.lifetime)).toBe('pending');
  });

  test('that the user closes is cancelled', async () => {
    const { billing, store } = await launchBilling();
    store.purchaseProduct.mockRejectedValue(createStoreError('ERR_STORE_CANCELLED', 'Sheet closed'));

    expect(await billing.purchase(PRODUCT_IDS.lifetime)).toBe('cancelled');
  });

  test('is not undone by the empty answer of an earlier query', async () => {
    const { billing, store } = await launchBilling();
    let resolveQuery;
    store.getPurchases.mockReturnValue(new Promise((resolve) => (resolveQuery = resolve)));
    const earlierQuery = billing.getEntitlement();

    await billing.purchase(PRODUCT_IDS.lifetime);
    resolveQuery([]);

    expect(await earlierQuery).toMatchObject({ status: 'lifetime' });
  });

  test('that completes outside the app reaches the change listener', async () => {
    const { billing, device, store } = await launchBilling();
    const change = new Promise((resolve) => billing.addChangeListener(resolve));
    const [, emitStoreEvent] = store.addListener.mock.lastCall;

    device.purchases = [PURCHASES.lifetime];
    emitStoreEvent();

    expect(await change).toMatchObject({ status: 'lifetime' });
  });
});

describe('restore', () => {
  test('returns the owned products', async () => {
    const { billing, device } = await launchBilling();
    device.purchases = [PURCHASES.androidYearly];

    expect(await billing.restore()).toEqual([PRODUCT_IDS.yearly]);
  });

  test('reports an empty offline answer as unreachable', async () => {
    const { billing, device } = await launchBilling();
    device.isOnline = false;

    expect(await billing.restore().catch(getStoreFailure)).toBe('unreachable');
  });
});
