import { listRecordChanges } from '@/domain/merge';
import { applyRecordChanges, createEmptyRecords } from '@/domain/records';

import { BackupError } from '../BackupError';
import type { BackupContext } from '../context';
import { flushWrites } from '../device/deviceFiles';
import { prepareMerge } from '../device/mergeIntoDevice';
import { parseSnapshot } from '../formats/snapshot';
import { readBase } from './pullRevision';
import { restoreProjects, type RestoreOptions } from './restoreProjects';

/**
 * Returns the records of `revision` to how they were, as local edits. Call it right after a sync.
 * It is a merge against the base, so it replaces only values that the latest revision holds: changes that are not
 * backed up survive it. So do the logs, and the records added since `revision`.
 */
export async function revertToRevision(
  context: BackupContext,
  revision: number,
  options: RestoreOptions,
): Promise<void> {
  const { api, queue, storage } = context;
  const reply = await api.backup.getRecords({ revision }, { signal: options.signal });
  const kept = parseSnapshot(reply?.snapshot);
  const base = await readBase(context);
  const keptRecords = listRecordChanges(createEmptyRecords(), { ...kept.records, logs: {} });
  const target = {
    ...base,
    records: applyRecordChanges(base.records, keptRecords),
    masks: { ...base.masks, ...kept.masks },
  };

  const applyMerge = await prepareMerge(context, base, target);
  // This cancels the deletions that are not backed up yet.
  queue.enqueue(keptRecords.filter((change) => queue.isDeleted(change)));
  applyMerge();
  await flushWrites(storage);
  const failedCount = await restoreProjects(context, target, options);
  if (failedCount > 0)
    throw new BackupError('damaged', `${failedCount} projects of revision=${revision} lack their files`);
}
