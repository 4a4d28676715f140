import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import { applyRecordChanges, createEmptyRecords, type RecordChange, type Records } from '@/domain/records';

export const recordsLoaded = createAction<Records>('records/loaded');
export const recordsChanged = createAction<readonly RecordChange[]>('records/changed');

/** Written without Immer, which would traverse and freeze thousands of records at start-up. */
export function recordsReducer(state: Records = createEmptyRecords(), action: UnknownAction): Records {
  if (recordsLoaded.match(action)) return action.payload;
  if (recordsChanged.match(action)) return applyRecordChanges(state, action.payload);
  return state;
}
