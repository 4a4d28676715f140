import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { NO_ENTITLEMENT, type Entitlement } from '@/domain/entitlement';

const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: NO_ENTITLEMENT,
  reducers: {
    entitlementChanged: (_state, action: PayloadAction<Entitlement>) => action.payload,
  },
});

export const entitlementReducer = entitlementSlice.reducer;
export const { entitlementChanged } = entitlementSlice.actions;
