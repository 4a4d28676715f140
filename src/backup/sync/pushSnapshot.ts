import { isApiError } from '@/api';

import type { BackupContext, Progress } from '../context';
import { loadPackage } from '../device/packageCache';
import { serializeSnapshot, type Snapshot } from '../formats/snapshot';

/** A request that timed out can still reach the server after later ones were sent. */
const MAX_OUTGOING_COUNT = 4;

/** Why the file of a pattern cannot be uploaded. */
export type FileProblem = 'pattern-damaged' | 'quota' | 'too-large';

/** Uploads `captured` as the next revision and makes it the base. `unavailableIds` are not required of the server. */
export async function pushSnapshot(
  { api, journal, local, services }: BackupContext,
  captured: Snapshot,
  unavailableIds: ReadonlySet<string>,
  signal: AbortSignal,
): Promise<void> {
  const baseRevision = journal.state.base?.revision ?? 0;
  const upload = { id: services.crypto.createUuid(), revision: baseRevision + 1 };
  const snapshot = { ...captured, uploads: { ...captured.uploads, [local.getDeviceId()]: upload } };
  const file = await journal.writeSnapshot(upload.id, upload.revision, snapshot);
  // This also waits for the local writes, so the server never gets a change that a crash could take from the device.
  await journal.update({
    outgoing: [...journal.state.outgoing, file].slice(-MAX_OUTGOING_COUNT),
    syncedRecordCount: null,
  });

  const request = {
    baseRevision,
    fileIds: Object.keys(snapshot.records.patterns).filter((id) => !unavailableIds.has(id)),
    projectCount: Object.keys(snapshot.records.projects).length,
    snapshot: serializeSnapshot(snapshot),
  };
  await api.backup.putRecords(request, { signal });
  await journal.update({ base: file, outgoing: [] });
}

async function pushPatternFile(
  context: BackupContext,
  patternId: string,
  signal: AbortSignal,
): Promise<FileProblem | null> {
  const { api, local, services } = context;
  const pattern = local.getRecords().patterns[patternId];
  const bytes = pattern && (await loadPackage(context, pattern, { signal }));
  if (!bytes) return 'pattern-damaged';
  try {
    await api.backup.putFile(patternId, bytes, await services.crypto.computeSha256(bytes), { signal });
  } catch (error) {
    if (isApiError(error, 'quota_exceeded')) return 'quota';
    if (isApiError(error, 'payload_too_large')) return 'too-large';
    // A conflict means that another device stored the same pattern, compressed differently.
    if (!isApiError(error, 'file_conflict')) throw error;
  }
  return null;
}

/** Uploads the files that the server asked for. One that cannot be uploaded joins `problems` and stops no other. */
export async function pushPatternFiles(
  context: BackupContext,
  patternIds: readonly string[],
  problems: Map<string, FileProblem>,
  { signal, onProgress }: { signal: AbortSignal; onProgress(progress: Progress): void },
): Promise<void> {
  for (const [completedCount, patternId] of patternIds.entries()) {
    onProgress({ completedCount, totalCount: patternIds.length });
    const problem = await pushPatternFile(context, patternId, signal);
    if (problem) problems.set(patternId, problem);
  }
}
