import { listRecordChanges } from '@/domain/merge';
import { createEmptyRecords, deleteRecord } from '@/domain/records';
import { PATTERNS_DIRECTORY, PROJECTS_DIRECTORY, QUARANTINE_PREFIX } from '@/storage';

import type { BackupContext } from '../context';
import { flushWrites } from './deviceFiles';
import { deleteFilesOf } from './mergeIntoDevice';

/** Deletes every record and file of the user, damaged ones included. Reset the journal first, or this would sync. */
export async function eraseDevice(context: BackupContext): Promise<void> {
  const { local, services, storage } = context;
  const deletions = [
    ...listRecordChanges(local.getRecords(), createEmptyRecords()),
    ...storage.records.listDamaged().map(({ collection, id }) => deleteRecord(collection, id)),
  ];
  void local.saveRecords(deletions);
  await flushWrites(storage);

  const quarantineKeys = (await storage.values.listKeys()).filter((key) => key.startsWith(QUARANTINE_PREFIX));
  await storage.values.writeMany(quarantineKeys.map((key) => [key, null]));
  await deleteFilesOf(context, deletions);
  await services.files.delete(PATTERNS_DIRECTORY);
  await services.files.delete(PROJECTS_DIRECTORY);
  await services.sharing.deleteSharedFile();
}
