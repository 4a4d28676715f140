import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Account } from '@/api';

interface AccountState {
  /** Null for a guest. */
  current: Account | null;
  /** Whether the server, and not the user, ended the last session. */
  isSessionExpired: boolean;
}

const initialState: AccountState = { current: null, isSessionExpired: false };

const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    accountChanged: (_state, action: PayloadAction<Account | null>) => ({
      current: action.payload,
      isSessionExpired: false,
    }),
    sessionExpired: () => ({ current: null, isSessionExpired: true }),
    sessionExpiryDismissed(state) {
      state.isSessionExpired = false;
    },
  },
});

export const accountReducer = accountSlice.reducer;
export const { accountChanged, sessionExpired, sessionExpiryDismissed } = accountSlice.actions;
