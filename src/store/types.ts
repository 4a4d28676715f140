import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { ServerApi } from '@/api';
import type { BackupEngine } from '@/backup';
import type { Services } from '@/services';
import type { Storage } from '@/storage';

import type { RootState } from './rootReducer';

export type { RootState };

/** The extra argument of every thunk. */
export interface Dependencies {
  services: Services;
  storage: Storage;
  api: ServerApi;
  backup: BackupEngine;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, Dependencies, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, Dependencies, UnknownAction>;
