import type { BackupRecords } from '@/api';
import type { RecordChange } from '@/domain/records';

import type { BackupContext } from '../context';
import { flushWrites } from '../device/deviceFiles';
import { deleteFilesOf, prepareMerge } from '../device/mergeIntoDevice';
import { createEmptySnapshot, isDescendant, parseSnapshot, type Snapshot } from '../formats/snapshot';

/** Without a readable base, the result is empty, and a merge against it keeps everything from both sides. */
export async function readBase({ journal }: BackupContext): Promise<Snapshot> {
  return (await journal.readSnapshot(journal.state.base)) ?? createEmptySnapshot();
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

/** Merges the server's latest revision into the device, and makes it the base. */
export async function mergeRevision(context: BackupContext, reply: BackupRecords): Promise<void> {
  const { journal, services } = context;
  const remote = reply.snapshot ? parseSnapshot(reply.snapshot) : createEmptySnapshot();

  // If the reply to an upload was lost, that upload is the common ancestor, and not the base before it.
  const uploadIds = new Set(Object.values(remote.uploads).map((upload) => upload.id));
  let baseFile = journal.state.outgoing.find((file) => uploadIds.has(file.id)) ?? journal.state.base;
  let base = await journal.readSnapshot(baseFile);
  if (!base || !isDescendant(remote, base)) {
    baseFile = null;
    base = createEmptySnapshot();
  }

  const applyMerge = await prepareMerge(context, base, remote);
  const incoming = await journal.writeSnapshot(services.crypto.createUuid(), reply.revision, remote);
  await journal.update({ base: baseFile, incoming, outgoing: [], syncedRecordCount: null });
  await commitIncoming(context, applyMerge);
}

/** Brings back from the base what the device has lost: records other than projects, and the masks of queued projects. */
export async function healFromBase(context: BackupContext): Promise<void> {
  const base = await readBase(context);
  const applyMerge = await prepareMerge(context, base, base);
  applyMerge();
}
