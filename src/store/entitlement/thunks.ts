import { entitlementSchema, isEntitlementActive, type Entitlement, type PlanId } from '@/domain/entitlement';
import type { PurchaseResult } from '@/services';

import type { AppThunk } from '../types';
import { entitlementChanged } from './slice';

const ENTITLEMENT_KEY = 'device/entitlement';
const EXPIRY_POLL_INTERVAL_MS = 30_000;

function setEntitlement(entitlement: Entitlement): AppThunk {
  return (dispatch) => {
    dispatch(entitlementChanged({ ...entitlement, active: isEntitlementActive(entitlement, Date.now()) }));
  };
}

function saveEntitlement(entitlement: Entitlement): AppThunk {
  return (dispatch, _getState, { storage }) => {
    dispatch(setEntitlement(entitlement));
    void storage.values.write(ENTITLEMENT_KEY, entitlement);
  };
}

/** Loads the last entitlement that the store reported, so that Premium works offline until it expires. */
export function loadEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    const entitlement = await storage.values.read(ENTITLEMENT_KEY, entitlementSchema);
    if (entitlement) dispatch(setEntitlement(entitlement));
  };
}

/** Follows the store's updates and the expiry time. Returns the function that stops it. */
export function watchEntitlement(): AppThunk<() => void> {
  return (dispatch, getState, { services }) => {
    const unsubscribe = services.billing.subscribe((entitlement) => dispatch(saveEntitlement(entitlement)));
    const timer = setInterval(() => {
      const { entitlement } = getState();
      if (entitlement.active && !isEntitlementActive(entitlement, Date.now()))
        dispatch(setEntitlement(entitlement));
    }, EXPIRY_POLL_INTERVAL_MS);
    return () => {
      unsubscribe();
      clearInterval(timer);
    };
  };
}

/** Rejects if the purchase fails. Only a completed purchase changes the entitlement. */
export function purchasePlan(planId: PlanId): AppThunk<Promise<PurchaseResult['status']>> {
  return async (dispatch, _getState, { services }) => {
    const result = await services.billing.purchase(planId);
    if (result.status === 'purchased') dispatch(saveEntitlement(result.entitlement));
    return result.status;
  };
}

/** Resolves to whether the store has an active subscription. Rejects if the store is unreachable. */
export function restorePurchases(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services }) => {
    const entitlement = await services.billing.restore();
    const isActive = isEntitlementActive(entitlement, Date.now());
    if (isActive) dispatch(saveEntitlement(entitlement));
    return isActive;
  };
}
