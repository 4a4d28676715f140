import { createSlice } from '@reduxjs/toolkit';

const backupSlice = createSlice({ name: 'backup', initialState: {}, reducers: {} });

export const backupReducer = backupSlice.reducer;
