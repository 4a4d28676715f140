import type { BackupRecords } from '@/api';
import type { RecordChange } from '@/domain/records';
import { runInSlices } from '@/formats';

import type { BackupContext } from '../context';
import type { SnapshotFile } from './SyncJournal';
import { isProjectChanged } from '../device/captureSnapshot';
import { flushWrites } from '../device/deviceFiles';
import { deleteFilesOf, prepareMerge } from '../device/mergeIntoDevice';
import { createEmptySnapshot, isDescendant, parseSnapshot, type Snapshot } from '../formats/snapshot';

/** Without a readable base, the result is empty, and a merge against it keeps everything from both sides. */
export async function readBase({ journal }: BackupContext): Promise<Snapshot> {
  return (await journal.readSnapshot(journal.state.base)) ?? createEmptySnapshot();
}

export async function fetchRevision(
  { api }: BackupContext,
  revision: number,
  signal: AbortSignal,
): Promise<Snapshot> {
  const reply = await api.backup.getRecords({ revision }, { signal });
  return runInSlices(parseSnapshot(reply?.snapshot), { signal });
}

async function commitIncoming(context: BackupContext, applyMerge: () => RecordChange[]): Promise<void> {
  const { journal, storage } = context;
  const changes = applyMerge();
  journal.isIncomingApplied = true;
  await flushWrites(storage);
  await journal.update({ base: journal.state.incoming, incoming: null });
  await deleteFilesOf(context, changes);
}

/** Completes a merge that a crash or a failed write interrupted. At launch it must run before the user can edit. */
export async function finishInterruptedMerge(context: BackupContext): Promise<void> {
  const { journal } = context;
  if (!journal.state.incoming) return;
  if (journal.isIncomingApplied) return commitIncoming(context, () => []);
  const incoming = await journal.readSnapshot(journal.state.incoming);
  if (!incoming) return journal.update({ base: null, incoming: null });
  return commitIncoming(context, await prepareMerge(context, await readBase(context), incoming));
}

/** Finds the last state that the device and `remote` have in common. It is empty if the server has lost revisions. */
async function findAncestor(
  { journal }: BackupContext,
  remote: Snapshot,
): Promise<{ file: SnapshotFile | null; snapshot: Snapshot }> {
  // If the reply to an upload was lost, that upload is the ancestor, and not the base before it.
  const uploadIds = new Set(Object.values(remote.uploads).map((upload) => upload.id));
  const file = journal.state.outgoing.find(({ id }) => uploadIds.has(id)) ?? journal.state.base;
  const snapshot = await journal.readSnapshot(file);
  return snapshot && isDescendant(remote, snapshot)
    ? { file, snapshot }
    : { file: null, snapshot: createEmptySnapshot() };
}

async function mergeRevision(context: BackupContext, revision: number, remote: Snapshot): Promise<void> {
  const { journal, services } = context;
  const ancestor = await findAncestor(context, remote);
  const applyMerge = await prepareMerge(context, ancestor.snapshot, remote);
  const incoming = await journal.writeSnapshot(services.crypto.createUuid(), revision, remote);
  await journal.update({ base: ancestor.file, incoming, outgoing: [], syncedRecordCount: null });
  await commitIncoming(context, applyMerge);
}

/** Merges the server's latest revision into the device, and makes it the base. */
export async function pullRevision(
  context: BackupContext,
  latest: BackupRecords,
  signal: AbortSignal,
): Promise<void> {
  const { api, local } = context;
  const remote = latest.snapshot
    ? await runInSlices(parseSnapshot(latest.snapshot), { signal })
    : createEmptySnapshot();
  const { file, snapshot: base } = await findAncestor(context, remote);
  const hasDeletionConflict = Object.values(local.getRecords().projects).some(
    (project) =>
      base.masks[project.id] && !remote.masks[project.id] && isProjectChanged(context, base, project),
  );

  // A project that survives its deletion must also get the marks that other devices made before the deletion.
  if (file && hasDeletionConflict) {
    const revisions = (await api.backup.listRevisions()).map(({ revision }) => revision).reverse();
    for (const revision of revisions.filter((number) => number > file.revision && number < latest.revision)) {
      await mergeRevision(context, revision, await fetchRevision(context, revision, signal));
    }
  }
  await mergeRevision(context, latest.revision, remote);
}

/** Brings back from the base what the device has lost: records other than projects, and the masks of queued projects. */
export async function repairFromBase(context: BackupContext): Promise<void> {
  const base = await readBase(context);
  const applyMerge = await prepareMerge(context, base, base);
  applyMerge();
}
