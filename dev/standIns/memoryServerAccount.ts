import {
  ApiError,
  type Account,
  type BackupRecords,
  type BackupRevision,
  type QueryOf,
  type Schemas,
} from '@/api';

const KEPT_REVISION_COUNT = 30;

interface StoredRevision extends BackupRevision {
  snapshotJson: string;
}

/** One account of `MemoryServer`, with its subscription and backup. */
export class MemoryAccount {
  /** Newest first. */
  revisions: StoredRevision[] = [];
  readonly files = new Map<string, { bytes: Uint8Array; sha256: string }>();
  subscriptionExpiresAt = 0;

  constructor(public profile: Account) {}

  get latestRevision(): number {
    return this.revisions[0]?.revision ?? 0;
  }

  getRecords({ revision, since }: QueryOf<'getBackupRecords'>): BackupRecords | null {
    if (since === this.latestRevision) return null;
    const stored = this.revisions.find((item) => revision === undefined || item.revision === revision);
    if (!stored && revision !== undefined) throw new ApiError('not_found', `No revision=${revision}`);
    if (!stored) return { revision: 0, createdAt: null, snapshot: null };
    const snapshot = JSON.parse(stored.snapshotJson) as BackupRecords['snapshot'];
    return { revision: stored.revision, createdAt: stored.createdAt, snapshot };
  }

  putRecords({ baseRevision, fileIds, projectCount, snapshot }: Schemas['PutRecordsRequest']): number {
    this.assertSubscribed();
    if (baseRevision !== this.latestRevision) {
      throw new ApiError(
        'revision_conflict',
        `baseRevision=${baseRevision}; expected ${this.latestRevision}`,
      );
    }
    const missingFileIds = fileIds.filter((id) => !this.files.has(id));
    if (missingFileIds.length > 0)
      throw new ApiError('files_missing', 'Some fileIds are not stored', { missingFileIds });
    const stored = {
      revision: baseRevision + 1,
      createdAt: new Date().toISOString(),
      projectCount,
      snapshotJson: JSON.stringify(snapshot),
    };
    this.revisions = [stored, ...this.revisions].slice(0, KEPT_REVISION_COUNT);
    return stored.revision;
  }

  getFile(patternId: string): Uint8Array {
    const file = this.files.get(patternId);
    if (!file) throw new ApiError('not_found', `No file for patternId=${patternId}`);
    return file.bytes.slice();
  }

  putFile(patternId: string, bytes: Uint8Array, sha256: string): void {
    this.assertSubscribed();
    if ((this.files.get(patternId)?.sha256 ?? sha256) !== sha256) {
      throw new ApiError('file_conflict', `patternId=${patternId} has a file with other content`);
    }
    this.files.set(patternId, { bytes: bytes.slice(), sha256 });
  }

  private assertSubscribed(): void {
    if (Date.now() >= this.subscriptionExpiresAt) {
      throw new ApiError('subscription_required', 'Uploads need an active subscription');
    }
  }
}
