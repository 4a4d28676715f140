import { deleteRecord, putRecord, type RecordChange } from '@/domain/records';
import { addSkeins, hasLaterChange, listRequirements, revertSave, type Requirement } from '@/domain/supplies';
import { runInSlices } from '@/formats';

import { readProjectSnapshot } from '../projects';
import { saveRecords } from '../records';
import type { AppThunk } from '../types';
import { selectInventory } from './selectors';

/** Saves `changes`, and returns the function that reverts them. It keeps later changes and reports if it found any. */
export function saveRevertibly(
  changes: readonly RecordChange[],
): AppThunk<() => { hasLaterChanges: boolean }> {
  return (dispatch, getState) => {
    const previousRecords = getState().records;
    void dispatch(saveRecords(changes));
    return () => {
      const histories = changes.map(({ collection, id, record }) => ({
        collection,
        id,
        previous: previousRecords[collection][id],
        saved: record ?? undefined,
        current: getState().records[collection][id],
      }));
      const inverseChanges = histories.map(({ collection, id, ...history }) => {
        const record = revertSave(history);
        return record ? putRecord(collection, record) : deleteRecord(collection, id);
      });
      void dispatch(saveRecords(inverseChanges));
      return { hasLaterChanges: histories.some(hasLaterChange) };
    };
  };
}

/** Adds `skeinCount`, which may be negative. Does nothing if the thread was deleted. */
export function adjustSkeins(threadId: string, skeinCount: number): AppThunk {
  return (dispatch, getState) => {
    const inventory = selectInventory(getState());
    const item = inventory.threads[threadId];
    if (item) void dispatch(saveRecords([addSkeins({ item, skeinCount }, inventory)]));
  };
}

/** Rejects with a `StorageError` if the project's files are unreadable. */
export function readRequirements(projectId: string, signal?: AbortSignal): AppThunk<Promise<Requirement[]>> {
  return async (dispatch) => {
    const { chart, doneMask } = await dispatch(readProjectSnapshot(projectId));
    return runInSlices(listRequirements(chart, doneMask), { signal });
  };
}
