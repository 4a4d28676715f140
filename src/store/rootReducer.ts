import { combineReducers } from '@reduxjs/toolkit';

import { accountReducer } from './account/slice';
import { backupReducer } from './backup/slice';
import { deviceReducer } from './device/slice';
import { entitlementReducer } from './entitlement/slice';
import { recordsReducer } from './records/slice';
import { settingsReducer } from './settings/slice';
import { viewerReducer } from './viewer/slice';

export const rootReducer = combineReducers({
  account: accountReducer,
  backup: backupReducer,
  device: deviceReducer,
  entitlement: entitlementReducer,
  records: recordsReducer,
  settings: settingsReducer,
  viewer: viewerReducer,
});

export type RootState = ReturnType<typeof rootReducer>;
