import { settingsSchema, type Settings } from '@/domain/settings';

import type { AppThunk } from '../types';
import { settingsChanged } from './slice';

const SETTINGS_KEY = 'device/settings';

export function loadSettings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    const settings = await storage.values.read(SETTINGS_KEY, settingsSchema.partial());
    if (settings) dispatch(settingsChanged(settings));
  };
}

export function updateSettings(fields: Partial<Settings>): AppThunk {
  return (dispatch, getState, { storage }) => {
    dispatch(settingsChanged(fields));
    void storage.values.write(SETTINGS_KEY, getState().settings);
  };
}
