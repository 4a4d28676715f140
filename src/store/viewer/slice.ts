import { createSlice } from '@reduxjs/toolkit';

const viewerSlice = createSlice({ name: 'viewer', initialState: {}, reducers: {} });

export const viewerReducer = viewerSlice.reducer;
