import { deleteRecord, putRecord, type RecordChange } from '@/domain/records';
import { addSkeins, listRequirements, type Requirement } from '@/domain/supplies';
import { runInSlices } from '@/formats/runInSlices';

import { readProjectSnapshot } from '../projects';
import { saveRecords } from '../records';
import type { AppThunk } from '../types';
import { selectInventory } from './selectors';

/** Saves `changes`, and returns the function that reverts them. */
export function saveRevertibly(changes: readonly RecordChange[]): AppThunk<() => void> {
  return (dispatch, getState) => {
    const { records } = getState();
    const originals = changes.map(({ collection, id }) => ({
      collection,
      id,
      record: records[collection][id],
    }));
    void dispatch(saveRecords(changes));
    return () => {
      const inverseChanges = originals.map(({ collection, id, record }) =>
        record ? putRecord(collection, record) : deleteRecord(collection, id),
      );
      void dispatch(saveRecords(inverseChanges));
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
