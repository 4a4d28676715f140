import { z } from 'zod';

import { runInSlices } from '@/formats';
import type { Services } from '@/services';
import type { Storage } from '@/storage';

import { flushWrites } from '../device/deviceFiles';
import { decodeSnapshot, encodeSnapshot, type Snapshot } from '../formats/snapshot';

const JOURNAL_KEY = 'backup/journal';
const SNAPSHOTS_DIRECTORY = 'backup';

/** A snapshot file, which is written once. For an upload, `id` is also the id that the snapshot carries. */
const snapshotFileSchema = z.object({ id: z.string(), revision: z.int(), checksum: z.string() });

const journalSchema = z.object({
  /** The account that the other fields belong to. It outlasts a sign-out. */
  accountUid: z.string().nullable(),
  /** The revision that the device's data derives from. */
  base: snapshotFileSchema.nullable(),
  /** A revision that is being merged into the device, and that then becomes the base. */
  incoming: snapshotFileSchema.nullable(),
  /** Uploads on top of the base that the server has not confirmed. It may have stored one of them. */
  outgoing: z.array(snapshotFileSchema),
  /** The number of records after the last sync, or null if that sync left work undone. */
  syncedRecordCount: z.int().nullable(),
  lastSyncedAt: z.number().nullable(),
});

export type SnapshotFile = z.infer<typeof snapshotFileSchema>;
type JournalState = z.infer<typeof journalSchema>;

const INITIAL_STATE: JournalState = {
  accountUid: null,
  base: null,
  incoming: null,
  outgoing: [],
  syncedRecordCount: null,
  lastSyncedAt: null,
};

/**
 * How far sync has come. Snapshots are too large for the key-value store, so they are files, and one value names
 * them. A file is complete before the value names it, and the value is replaced atomically.
 */
export class SyncJournal {
  state = INITIAL_STATE;
  /** Whether this process has merged `state.incoming` already. Doing so again could revert the user's later edits. */
  isIncomingApplied = false;
  private readonly snapshotsById = new Map<string, Snapshot>();

  constructor(
    private readonly services: Pick<Services, 'crypto' | 'files'>,
    private readonly storage: Storage,
  ) {}

  async load(): Promise<void> {
    this.state = (await this.storage.values.read(JOURNAL_KEY, journalSchema)) ?? INITIAL_STATE;
  }

  /** Resolves once `fields` and every write queued before them are saved. */
  async update(fields: Partial<JournalState>): Promise<void> {
    this.state = { ...this.state, ...fields };
    if (!this.state.incoming) this.isIncomingApplied = false;
    void this.storage.values.write(JOURNAL_KEY, this.state);
    await flushWrites(this.storage);
  }

  reset(accountUid: string | null): Promise<void> {
    return this.update({ ...INITIAL_STATE, accountUid });
  }

  async writeSnapshot(id: string, revision: number, snapshot: Snapshot): Promise<SnapshotFile> {
    const bytes = encodeSnapshot(snapshot);
    await this.services.files.write(`${SNAPSHOTS_DIRECTORY}/${id}`, bytes);
    this.snapshotsById.set(id, snapshot);
    return { id, revision, checksum: await this.services.crypto.computeSha256(bytes) };
  }

  /** Resolves to null if there is no `file`, or if it is missing or damaged. */
  async readSnapshot(file: SnapshotFile | null): Promise<Snapshot | null> {
    if (!file) return null;
    if (!this.snapshotsById.has(file.id)) {
      const bytes = await this.services.files.read(`${SNAPSHOTS_DIRECTORY}/${file.id}`);
      if (!bytes || (await this.services.crypto.computeSha256(bytes)) !== file.checksum) return null;
      this.snapshotsById.set(file.id, await runInSlices(decodeSnapshot(bytes), {}));
    }
    return this.snapshotsById.get(file.id) ?? null;
  }

  async deleteUnusedSnapshots(): Promise<void> {
    // The stored value must not name a file that is about to be deleted.
    await flushWrites(this.storage);
    const { base, incoming, outgoing } = this.state;
    const usedIds = new Set([base, incoming, ...outgoing].map((file) => file?.id));
    for (const id of await this.services.files.list(SNAPSHOTS_DIRECTORY)) {
      if (usedIds.has(id)) continue;
      this.snapshotsById.delete(id);
      await this.services.files.delete(`${SNAPSHOTS_DIRECTORY}/${id}`);
    }
  }
}
