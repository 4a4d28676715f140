import { NO_ENTITLEMENT, PRODUCT_IDS } from '@/domain/entitlement';

import { createStoreBilling } from './storeBilling';

const transaction = {
  productId: PRODUCT_IDS.yearly,
  isVerified: true,
  expiresAt: 2000,
  willAutoRenew: true,
  signedTransaction: 'jws',
};

function createStoreKit(transactions, overrides = {}) {
  return {
    getProducts: async () => [{ productId: PRODUCT_IDS.yearly, displayPrice: '19,99 €', price: 19.99 }],
    purchase: async () => 'success',
    getCurrentTransactions: async () => transactions,
    synchronize: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    ...overrides,
  };
}

test('plans carry the store’s own prices', async () => {
  const plans = await createStoreBilling(createStoreKit([])).getPlans();
  expect(plans).toEqual([{ id: 'yearly', displayPrice: '19,99 €', price: 19.99 }]);
});

test('a purchase gives an entitlement with its signed transaction', async () => {
  expect(await createStoreBilling(createStoreKit([transaction])).purchase('yearly')).toEqual({
    status: 'purchased',
    entitlement: { active: true, plan: 'yearly', expiresAt: 2000, willRenew: true, signedTransaction: 'jws' },
  });
});

test.each(['cancelled', 'pending'])('a %s purchase gives no entitlement', async (status) => {
  const billing = createStoreBilling(createStoreKit([], { purchase: async () => status }));
  expect(await billing.purchase('yearly')).toEqual({ status });
});

test.each([
  ['unverified', { isVerified: false }],
  ['revoked', { revokedAt: 1000 }],
  ['for another product', { productId: 'other' }],
])('a transaction that is %s grants nothing', async (_, fields) => {
  expect(await createStoreBilling(createStoreKit([{ ...transaction, ...fields }])).restore()).toEqual(
    NO_ENTITLEMENT,
  );
});

test('the transaction that expires last wins', async () => {
  const monthly = { ...transaction, productId: PRODUCT_IDS.monthly, expiresAt: 1000 };
  expect((await createStoreBilling(createStoreKit([transaction, monthly])).restore()).plan).toBe('yearly');
});

test('subscribing reports the entitlement without the store’s sign-in prompt', async () => {
  const storeKit = createStoreKit([transaction]);
  const entitlement = await new Promise((resolve) => createStoreBilling(storeKit).subscribe(resolve));
  expect(entitlement.active).toBe(true);
  expect(storeKit.synchronize).not.toHaveBeenCalled();
});

test('without StoreKit there are no plans', async () => {
  expect(await createStoreBilling(null).getPlans()).toEqual([]);
});
