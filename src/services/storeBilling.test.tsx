import { NO_ENTITLEMENT, PRODUCT_IDS } from '@/domain/entitlement';
import { MemoryAppState } from '@dev/standIns/memoryAppState';

import { createStoreBilling } from './storeBilling';

const EXPIRY_TIME = Date.UTC(2100, 0);
const transaction = {
  productId: PRODUCT_IDS.yearly,
  isVerified: true,
  expiresAt: EXPIRY_TIME,
  willAutoRenew: true,
  signedTransaction: 'jws',
};

function createStoreKit(transactions, overrides = {}) {
  return {
    getProducts: async () => [{ productId: PRODUCT_IDS.yearly, displayPrice: '19,99 €', price: 19.99 }],
    purchase: async () => 'success',
    getLatestTransactions: async () => transactions,
    synchronize: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    ...overrides,
  };
}

function createBilling(storeKit, appState = new MemoryAppState()) {
  return createStoreBilling(storeKit, appState);
}

const flushPromises = () => new Promise(setImmediate);

test('plans carry the store’s own prices', async () => {
  const plans = await createBilling(createStoreKit([])).getPlans();
  expect(plans).toEqual([{ id: 'yearly', displayPrice: '19,99 €', price: 19.99 }]);
});

test('a purchase gives an entitlement with its signed transaction', async () => {
  expect(await createBilling(createStoreKit([transaction])).purchase('yearly')).toEqual({
    status: 'purchased',
    entitlement: {
      active: true,
      plan: 'yearly',
      expiresAt: EXPIRY_TIME,
      willRenew: true,
      signedTransaction: 'jws',
    },
  });
});

test.each(['cancelled', 'pending'])('a %s purchase gives no entitlement', async (status) => {
  const billing = createBilling(createStoreKit([], { purchase: async () => status }));
  expect(await billing.purchase('yearly')).toEqual({ status });
});

test.each([
  ['unverified', { isVerified: false }],
  ['revoked', { revokedAt: 1000 }],
  ['for another product', { productId: 'other' }],
])('a transaction that is %s grants nothing', async (_, fields) => {
  expect(await createBilling(createStoreKit([{ ...transaction, ...fields }])).restore()).toEqual(
    NO_ENTITLEMENT,
  );
});

test('the transaction that expires last wins', async () => {
  const monthly = { ...transaction, productId: PRODUCT_IDS.monthly, expiresAt: 1000 };
  expect((await createBilling(createStoreKit([transaction, monthly])).restore()).plan).toBe('yearly');
});

test('subscribing reports the entitlement without the store’s sign-in prompt', async () => {
  const storeKit = createStoreKit([transaction]);
  const entitlement = await new Promise((resolve) => createBilling(storeKit).subscribe(resolve));
  expect(entitlement.active).toBe(true);
  expect(storeKit.synchronize).not.toHaveBeenCalled();
});

test('a purchase is pending while the store lists only an expired transaction', async () => {
  const billing = createBilling(createStoreKit([{ ...transaction, expiresAt: 1000 }]));
  expect(await billing.purchase('yearly')).toEqual({ status: 'pending' });
});

test('a slow read from before a purchase is not reported after it', async () => {
  let resolveFirstRead;
  const getLatestTransactions = jest
    .fn(async () => [transaction])
    .mockReturnValueOnce(new Promise((resolve) => (resolveFirstRead = resolve)));
  const billing = createBilling(createStoreKit([], { getLatestTransactions }));
  const listener = jest.fn();
  billing.subscribe(listener);
  await billing.purchase('yearly');
  resolveFirstRead([{ ...transaction, expiresAt: 1000 }]);
  await flushPromises();
  expect(listener).not.toHaveBeenCalled();
});

test('a renewal turned off in the store is reported on the return to the foreground', async () => {
  const transactions = [transaction];
  const appState = new MemoryAppState();
  const listener = jest.fn();
  createBilling(createStoreKit(transactions), appState).subscribe(listener);
  await flushPromises();
  transactions[0] = { ...transaction, willAutoRenew: false };
  appState.setForeground(true);
  await flushPromises();
  expect(listener).toHaveBeenLastCalledWith(expect.objectContaining({ willRenew: false }));
});

test('without StoreKit there are no plans', async () => {
  expect(await createBilling(null).getPlans()).toEqual([]);
});
