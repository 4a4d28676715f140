import { listRecordChanges } from '@/domain/merge';
import { applyRecordChanges, createEmptyRecords } from '@/domain/records';

import { BackupError } from '../BackupError';
import type { BackupContext } from '../context';
import { readBase } from './pullRevision';
import { restoreProjects, type RestoreOptions } from './restoreProjects';
import { flushWrites } from '../device/deviceFiles';
import { prepareMerge } from '../device/mergeIntoDevice';
import type { Snapshot } from '../formats/snapshot';

/**
 * Returns the records of the revision `earlier` to how they were, as local edits. Call it right after a sync.
 * It is a merge against the base, so it replaces only values that the latest revision holds: changes that are not
 * backed up survive it. So do the logs, and the records added since `earlier`.
 */
export async function revertToRevision(
  context: BackupContext,
  earlier: Snapshot,
  options: RestoreOptions,
): Promise<void> {
  const { queue, storage } = context;
  const base = await readBase(context);
  const recordChanges = listRecordChanges(createEmptyRecords(), { ...earlier.records, logs: {} });
  const target = {
    ...base,
    records: applyRecordChanges(base.records, recordChanges),
    masks: { ...base.masks, ...earlier.masks },
  };

  const applyMerge = await prepareMerge(context, base, target);
  // This cancels the deletions that are not backed up yet.
  queue.enqueue(recordChanges.filter((change) => queue.isDeleted(change)));
  applyMerge();
  await flushWrites(storage);
  const problem = await restoreProjects(context, target, options);
  if (problem) {
    const code = problem === 'device-storage' ? problem : 'damaged';
    throw new BackupError(code, `A project of the kept revision was not restored: problem=${problem}`);
  }
}
