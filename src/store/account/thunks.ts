import { z } from 'zod';

import type { Account } from '@/api';
import { countRecords } from '@/domain/merge';

import type { AppStore } from '../createStore';
import { resetDeviceId } from '../device';
import type { AppThunk, Dependencies } from '../types';
import { selectAccount, selectIsSessionExpired } from './selectors';
import { accountChanged, sessionExpired } from './slice';

const ACCOUNT_KEY = 'device/account';
const SESSION_EXPIRED_KEY = 'device/session-expired';

/** The account stays stored after a sign-out, so that the next sign-in can tell whether it is another one. */
const storedAccountSchema = z.object({
  account: z.object({ uid: z.string(), email: z.string(), displayName: z.string().nullable() }),
  isSignedIn: z.boolean(),
});

export interface SignInRequest {
  email: string;
  code: string;
  /** Asks whether this device's data, last used with `previousEmail`, may be merged into the new account. */
  confirmMerge(previousEmail: string): Promise<boolean>;
}

function saveAccount(account: Account): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { storage }) => {
    const saving = storage.values.write(ACCOUNT_KEY, { account, isSignedIn: true });
    dispatch(accountChanged(account));
    return saving;
  };
}

/** Returns to guest mode. Local data and the sync state stay, so signing in again continues where sync stopped. */
function endSession(isExpired: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, backup, services, storage }) => {
    const account = selectAccount(getState());
    backup.cancelSync();
    api.session.token = null;
    const saving = account && storage.values.write(ACCOUNT_KEY, { account, isSignedIn: false });
    dispatch(isExpired ? sessionExpired() : accountChanged(null));
    // A token that outlasts this is never read, because the stored account is signed out.
    await Promise.allSettled([saving, services.tokenStore.delete()]);
  };
}

/** Reads the token of the signed-in account, unless it is in memory. A locked keychain changes nothing. */
export function loadToken(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, services }) => {
    const isNeeded = (): boolean => selectAccount(getState()) !== null && api.session.token === null;
    if (!isNeeded()) return;
    const token = await services.tokenStore.read().catch(() => undefined);
    if (token === undefined || !isNeeded()) return;
    if (token === null) await dispatch(endSession(true));
    else api.session.token = token;
  };
}

export function loadAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    const stored = await storage.values.read(ACCOUNT_KEY, storedAccountSchema);
    if (stored?.isSignedIn) dispatch(accountChanged(stored.account));
    else if (await storage.values.read(SESSION_EXPIRED_KEY, z.boolean())) dispatch(sessionExpired());
    await dispatch(loadToken());
  };
}

/**
 * Returns to guest mode when the server refuses the token. Stores that until the user has answered the notice, because
 * it can happen in a background task. Returns the function that stops it.
 */
export function watchSession(store: AppStore, { api, storage }: Dependencies): () => void {
  let wasExpired = false;
  function saveExpiry(): void {
    const isExpired = selectIsSessionExpired(store.getState());
    if (isExpired !== wasExpired) void storage.values.write(SESSION_EXPIRED_KEY, isExpired);
    wasExpired = isExpired;
  }

  saveExpiry();
  const stopCallbacks = [
    store.subscribe(saveExpiry),
    api.session.subscribeToRejection(() => void store.dispatch(endSession(true))),
  ];
  return () => stopCallbacks.forEach((stop) => stop());
}

/** A reply that arrives after a sign-out is dropped. */
function updateAccount(request: Promise<Account>): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const account = await request;
    if (selectAccount(getState())?.uid === account.uid) await dispatch(saveAccount(account));
  };
}

/** Fetches the display name, which another device may have changed. */
export function refreshAccount(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { api }) => dispatch(updateAccount(api.account.getAccount()));
}

/** Blank `text` removes the name. */
export function setDisplayName(text: string): AppThunk<Promise<void>> {
  return (dispatch, _getState, { api }) =>
    dispatch(updateAccount(api.account.setDisplayName(text.trim() || null)));
}

export function requestSignInCode(email: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { api }) => api.account.requestCode(email.trim());
}

/** Nobody holds a token whose revocation fails, so the failure needs no handling. */
function revokeToken(token: string): AppThunk {
  return (_dispatch, _getState, { api }) => void api.account.revokeToken(token).catch(() => undefined);
}

export function verifySignInCode({
  email,
  code,
  confirmMerge,
}: SignInRequest): AppThunk<Promise<'signed-in' | 'cancelled'>> {
  return async (dispatch, getState, { api, backup, services, storage }) => {
    const { token, account } = await api.account.verifyCode(email.trim(), code);
    const previous = (await storage.values.read(ACCOUNT_KEY, storedAccountSchema))?.account;
    // The same address has another uid after its account was deleted and created again.
    const isOtherAccount = previous !== undefined && previous.email !== account.email;
    if (isOtherAccount && countRecords(getState().records) > 0 && !(await confirmMerge(previous.email))) {
      dispatch(revokeToken(token));
      return 'cancelled';
    }

    await backup.switchAccount(account.uid);
    await services.tokenStore.write(token);
    // A phone set up from another's system backup has its device id but not its token, so it passes through here.
    dispatch(resetDeviceId());
    api.session.token = token;
    await dispatch(saveAccount(account));
    return 'signed-in';
  };
}

/** Does not wait for the server, so it also works offline. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    const { token } = api.session;
    await dispatch(endSession(false));
    if (token !== null) dispatch(revokeToken(token));
  };
}

/** Changes nothing on the device unless the server confirms the deletion. */
export function deleteAccount({
  shouldEraseDevice,
}: {
  shouldEraseDevice: boolean;
}): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, backup, storage }) => {
    await api.account.deleteAccount();
    await dispatch(endSession(false));
    // The stored account stays with the data, so that another account gets that data only after confirmation.
    if (!shouldEraseDevice) return backup.switchAccount(null);

    await backup.eraseDevice();
    // Logs that come back from an exported file must not collide with those written from now on.
    dispatch(resetDeviceId());
    await storage.values.write(ACCOUNT_KEY, null);
  };
}
