import { Linking } from 'react-native';

import {
  isEntitlementActive,
  NO_ENTITLEMENT,
  PLAN_IDS,
  PRODUCT_IDS,
  type Entitlement,
} from '@/domain/entitlement';

import type { AppState } from './appState';
import type { Billing } from './billing';
import type { StoreKitModule, StoreTransaction } from '../../modules/store-billing';

const MANAGEMENT_URL = 'https://apps.apple.com/account/subscriptions';

const unavailableBilling: Billing = {
  getPlans: async () => [],
  purchase: (planId) => Promise.reject(new Error(`No store sells planId=${planId} on this platform`)),
  restore: async () => NO_ENTITLEMENT,
  subscribe(listener) {
    listener(NO_ENTITLEMENT);
    return () => undefined;
  },
  openManagement: () => Linking.openURL(MANAGEMENT_URL),
};

/**
 * Returns the entitlement of the unrevoked transaction that expires last, which may have expired.
 * Returns null without a verified transaction: StoreKit also gives none when it is offline with an empty cache.
 */
function findEntitlement(transactions: StoreTransaction[]): Entitlement | null {
  let latest: Entitlement | null = null;
  for (const transaction of transactions) {
    const { productId, isVerified, expiresAt, revokedAt, willAutoRenew, signedTransaction } = transaction;
    const plan = PLAN_IDS.find((planId) => PRODUCT_IDS[planId] === productId);
    if (!plan || !isVerified || !expiresAt) continue;
    if (revokedAt) latest ??= NO_ENTITLEMENT;
    else if (expiresAt > (latest?.expiresAt ?? 0)) {
      latest = { active: true, plan, expiresAt, willRenew: willAutoRenew ?? null, signedTransaction };
    }
  }
  return latest;
}

export function createStoreBilling(storeKit: StoreKitModule | null, appState: AppState): Billing {
  if (!storeKit) return unavailableBilling;
  let readCount = 0;
  const readEntitlement = async (): Promise<Entitlement | null> => {
    readCount++;
    return findEntitlement(await storeKit.getLatestTransactions(Object.values(PRODUCT_IDS)));
  };

  return {
    async getPlans() {
      const products = await storeKit.getProducts(Object.values(PRODUCT_IDS));
      return PLAN_IDS.flatMap((id) =>
        products
          .filter((product) => product.productId === PRODUCT_IDS[id])
          .map(({ displayPrice, price }) => ({ id, displayPrice, price })),
      );
    },
    async purchase(planId) {
      const status = await storeKit.purchase(PRODUCT_IDS[planId]);
      if (status !== 'success') return { status };
      const entitlement = await readEntitlement();
      return entitlement && isEntitlementActive(entitlement, Date.now())
        ? { status: 'purchased', entitlement }
        : { status: 'pending' };
    },
    async restore() {
      await storeKit.synchronize();
      return (await readEntitlement()) ?? NO_ENTITLEMENT;
    },
    subscribe(listener) {
      async function reportEntitlement(): Promise<void> {
        const reading = readEntitlement().catch(() => null);
        const readNumber = readCount;
        const entitlement = await reading;
        // A read can wait for the network, and must not replace the result of a later purchase.
        if (entitlement && readNumber === readCount) listener(entitlement);
      }

      void reportEntitlement();
      const subscription = storeKit.addListener('onTransactionUpdate', () => void reportEntitlement());
      // Turning off renewal in the App Store produces no transaction update.
      const unsubscribeAppState = appState.subscribe((isForeground) => {
        if (isForeground) void reportEntitlement();
      });
      return () => {
        subscription.remove();
        unsubscribeAppState();
      };
    },
    openManagement: () => Linking.openURL(MANAGEMENT_URL),
  };
}
