import type { ServerApi } from '@/api';
import type { RecordChange, Records } from '@/domain/records';
import type { Services } from '@/services';
import type { Storage } from '@/storage';

import type { ChangeQueue } from './sync/ChangeQueue';
import type { SyncJournal } from './sync/SyncJournal';

/** The app's current state, which the user may change between any two `await`s. */
export interface LocalState {
  getDeviceId(): string;
  getRecords(): Records;
  /** Applies `changes` at once. Resolves to whether they are saved. */
  saveRecords(changes: readonly RecordChange[]): Promise<boolean>;
}

export interface BackupContext {
  api: ServerApi;
  journal: SyncJournal;
  local: LocalState;
  queue: ChangeQueue;
  services: Pick<Services, 'crypto' | 'files' | 'sharing'>;
  storage: Storage;
}

export interface Progress {
  completedCount: number;
  totalCount: number;
}
