import { createSlice } from '@reduxjs/toolkit';

const accountSlice = createSlice({ name: 'account', initialState: {}, reducers: {} });

export const accountReducer = accountSlice.reducer;
