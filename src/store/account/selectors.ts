import type { Account } from '@/api';

import type { RootState } from '../types';

export function selectAccount(state: RootState): Account | null {
  return state.account.current;
}

export function selectIsSessionExpired(state: RootState): boolean {
  return state.account.isSessionExpired;
}
