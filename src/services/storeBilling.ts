import { Linking } from 'react-native';

import { NO_ENTITLEMENT, PLAN_IDS, PRODUCT_IDS, type Entitlement } from '@/domain/entitlement';

import type { StoreKitModule, StoreTransaction } from '../../modules/store-billing';
import type { Billing } from './billing';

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

/** Returns the entitlement of the verified, unrevoked transaction that expires last. */
function findEntitlement(transactions: StoreTransaction[]): Entitlement {
  let latest = NO_ENTITLEMENT;
  for (const {
    productId,
    isVerified,
    expiresAt,
    revokedAt,
    willAutoRenew,
    signedTransaction,
  } of transactions) {
    const plan = PLAN_IDS.find((planId) => PRODUCT_IDS[planId] === productId);
    if (!plan || !isVerified || revokedAt || !expiresAt || expiresAt <= (latest.expiresAt ?? 0)) continue;
    latest = { active: true, plan, expiresAt, willRenew: willAutoRenew ?? null, signedTransaction };
  }
  return latest;
}

export function createStoreBilling(storeKit: StoreKitModule | null): Billing {
  if (!storeKit) return unavailableBilling;
  const readEntitlement = async (): Promise<Entitlement> =>
    findEntitlement(await storeKit.getCurrentTransactions());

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
      return entitlement.active ? { status: 'purchased', entitlement } : { status: 'pending' };
    },
    async restore() {
      await storeKit.synchronize();
      return readEntitlement();
    },
    subscribe(listener) {
      const reportEntitlement = (): void => void readEntitlement().then(listener);
      reportEntitlement();
      const subscription = storeKit.addListener('onTransactionUpdate', reportEntitlement);
      return () => subscription.remove();
    },
    openManagement: () => Linking.openURL(MANAGEMENT_URL),
  };
}
