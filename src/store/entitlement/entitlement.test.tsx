import { PRODUCT_IDS } from '@/domain/entitlement';
import { createRuntime } from '@/runtime';
import { createStoreBilling } from '@/services/storeBilling';
import { createTestServices } from '@dev/testing';
import { createTestApi } from '@dev/testing/createTestApi';

import { selectIsPremium } from './index';

const DAY_MS = 86_400_000;
const transaction = {
  productId: PRODUCT_IDS.monthly,
  isVerified: true,
  expiresAt: 30 * DAY_MS,
  signedTransaction: 'jws',
};

let services;
let runtime;

/** Starts the app on the production billing rules, with `readTransactions` as StoreKit's reply. */
async function launch(readTransactions) {
  runtime?.stop();
  const storeKit = { getLatestTransactions: readTransactions, addListener: () => ({ remove() {} }) };
  const billing = createStoreBilling(storeKit, services.appState);
  runtime = createRuntime({ ...services, billing }, createTestApi());
  await runtime.start();
  await jest.advanceTimersByTimeAsync(0);
}

const isPremium = () => selectIsPremium(runtime.store.getState());

beforeEach(async () => {
  jest.useFakeTimers({ now: 0 });
  services = createTestServices();
  await launch(async () => [transaction]);
});

afterEach(() => {
  runtime.stop();
  jest.useRealTimers();
});

test.each([
  ['reports no transaction', async () => []],
  ['cannot verify the transaction', async () => [{ ...transaction, isVerified: false }]],
  ['fails', () => Promise.reject(new Error('StoreKit is unavailable'))],
])('Premium stays when the store %s at launch', async (_, readTransactions) => {
  await launch(readTransactions);
  expect(isPremium()).toBe(true);
});

test('a refund ends Premium', async () => {
  await launch(async () => [{ ...transaction, revokedAt: 1 }]);
  expect(isPremium()).toBe(false);
});

test('Premium ends at its expiry while the store is silent', async () => {
  await launch(async () => []);
  jest.setSystemTime(transaction.expiresAt);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(isPremium()).toBe(false);
});
