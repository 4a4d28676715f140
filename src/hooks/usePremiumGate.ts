import { useCallback } from 'react';

import type { PremiumFeature } from '@/domain/entitlement';
import { selectIsAllowed, selectIsPremium } from '@/store/entitlement';
import { useAppStore } from '@/store/hooks';

import { useAppNavigation } from './useAppNavigation';

interface PremiumGate {
  /** Opens the Paywall. Resolves, when the calling screen is back in focus, to whether the user has Premium. */
  requestPremium(feature: PremiumFeature): Promise<boolean>;
  /** Resolves to true at once if the user may use `feature` or add `addedCount` items; otherwise asks for Premium. */
  ensureAllowed(feature: PremiumFeature, addedCount?: number): Promise<boolean>;
}

/** Lets an action wait for a purchase and then continue. Close any open sheet first: it would cover the Paywall. */
export function usePremiumGate(): PremiumGate {
  const navigation = useAppNavigation();
  const store = useAppStore();

  const requestPremium = useCallback(
    (feature: PremiumFeature) =>
      new Promise<boolean>((resolve) => {
        const unsubscribe = navigation.addListener('focus', () => {
          unsubscribe();
          resolve(selectIsPremium(store.getState()));
        });
        navigation.navigate('Paywall', { feature });
      }),
    [navigation, store],
  );

  const ensureAllowed = useCallback(
    async (feature: PremiumFeature, addedCount?: number) =>
      selectIsAllowed(store.getState(), feature, addedCount) || requestPremium(feature),
    [requestPremium, store],
  );

  return { requestPremium, ensureAllowed };
}
