import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { BackupState } from '@/backup';

const initialState: BackupState = {
  activity: 'idle',
  progress: null,
  outcome: null,
  hasPendingChanges: false,
  hasBackup: false,
  lastSyncedAt: null,
};

const backupSlice = createSlice({
  name: 'backup',
  initialState,
  reducers: {
    backupChanged(state, action: PayloadAction<Partial<BackupState>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const backupReducer = backupSlice.reducer;
export const { backupChanged } = backupSlice.actions;
