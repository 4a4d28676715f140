import { isApiError } from '@/api';
import { isRecordEdited, listRecordChanges } from '@/domain/merge';
import type { Records } from '@/domain/records';
import type { TaskOptions } from '@/formats';
import type { ExternalFile } from '@/services';

import { toBackupError } from './BackupError';
import type { BackupContext, LocalState, Progress } from './context';
import { eraseDevice } from './device/eraseDevice';
import { exportFile, restoreFile, type ExportResult, type FileRestoreResult } from './exportFile';
import { ChangeQueue } from './sync/ChangeQueue';
import { fetchRevision, finishInterruptedMerge } from './sync/pullRevision';
import type { FileProblem } from './sync/pushSnapshot';
import { revertToRevision } from './sync/revertToRevision';
import { runSync } from './sync/runSync';
import { SubscriptionGate } from './sync/SubscriptionGate';
import { SyncJournal } from './sync/SyncJournal';
import { getErrorOutcome, isRetriable, type SyncOutcome } from './sync/syncOutcome';
import { SyncScheduler } from './sync/SyncScheduler';

export interface BackupState {
  activity: 'idle' | 'syncing' | 'restoring';
  progress: Progress | null;
  /** Null until the first sync of this launch and account ends. */
  outcome: SyncOutcome | null;
  hasPendingChanges: boolean;
  /** Whether the account has at least one revision. */
  hasBackup: boolean;
  lastSyncedAt: number | null;
}

export interface BackupHost extends LocalState {
  /** Null for a guest. */
  getAccountUid(): string | null;
  getEntitlement(): { active: boolean; signedTransaction: string | null };
  reportState(fields: Partial<BackupState>): void;
}

function rethrowTyped(error: unknown): never {
  throw isApiError(error) ? error : toBackupError(error);
}

/** Sync, restore and export. The operations that change the device's data run one at a time. */
export class BackupEngine {
  private readonly context: BackupContext;
  private readonly gate: SubscriptionGate;
  private readonly scheduler = new SyncScheduler(() => void this.requestSync());
  private readonly fileProblems = new Map<string, FileProblem>();
  private readonly damagedProjectIds = new Set<string>();
  private controller = new AbortController();
  private lastOperation: Promise<unknown> = Promise.resolve();
  private waitingSync: Promise<SyncOutcome> | null = null;
  private isStopped = false;

  constructor(
    { api, services, storage }: Pick<BackupContext, 'api' | 'services' | 'storage'>,
    private readonly host: BackupHost,
  ) {
    const journal = new SyncJournal(services, storage);
    this.context = { api, services, storage, journal, local: host, queue: new ChangeQueue(storage.values) };
    this.gate = new SubscriptionGate(api.subscription);
  }

  /** Call it after the records are loaded and before the user can edit them. */
  async load(): Promise<void> {
    await Promise.all([this.context.journal.load(), this.context.queue.load()]);
    // The next sync tries again and reports the failure, which must not keep the app from opening.
    await finishInterruptedMerge(this.context).catch(() => undefined);
    this.reportJournal();
  }

  /** Queues the edits and deletions between `before` and `after`, and schedules their upload. Runs on each tap. */
  trackChanges(before: Records, after: Records): void {
    if (this.context.journal.state.accountUid === null) return;
    const edits = listRecordChanges(before, after).filter(
      ({ collection, id, record }) => !record || isRecordEdited(before[collection][id], record),
    );
    if (edits.length === 0) return;
    this.context.queue.enqueue(edits);
    this.reportJournal();
    this.scheduleUpload();
  }

  /** Syncs as soon as the running operation ends. Never rejects. */
  requestSync(): Promise<SyncOutcome> {
    this.waitingSync ??= this.runExclusively(() => {
      this.waitingSync = null;
      return this.syncAndReport();
    });
    return this.waitingSync;
  }

  /** Like `requestSync`, and also tries again what the server refused and checks `damagedProjectId`'s files. */
  retrySync(damagedProjectId?: string): Promise<SyncOutcome> {
    if (damagedProjectId) this.damagedProjectIds.add(damagedProjectId);
    void this.runExclusively(async () => this.clearRefusals());
    this.waitingSync = null;
    return this.requestSync();
  }

  /** Aborts the running sync. Call it before the token changes. */
  cancelSync(): void {
    this.controller.abort();
    this.controller = new AbortController();
    this.scheduler.reset();
  }

  stop(): void {
    this.isStopped = true;
    this.cancelSync();
  }

  /** Forgets the sync state unless it belongs to `accountUid`. */
  switchAccount(accountUid: string | null): Promise<void> {
    this.cancelSync();
    return this.runExclusively(async () => {
      this.clearRefusals();
      this.host.reportState({ outcome: null });
      await this.bindJournal(accountUid);
    });
  }

  async eraseDevice(): Promise<void> {
    await this.switchAccount(null);
    await this.runExclusively(() => eraseDevice(this.context));
  }

  /** Rejects with an `ApiError` or a `BackupError`. */
  async restoreRevision(revision: number): Promise<void> {
    const restoring = this.runExclusively(async () => {
      const { signal } = this.controller;
      // It is fetched first, because the upload of the sync can remove the oldest kept revision.
      const snapshot = await fetchRevision(this.context, revision, signal);
      await this.sync(signal);
      const onProgress = (progress: Progress): void =>
        this.host.reportState({ activity: 'restoring', progress });
      await revertToRevision(this.context, snapshot, { signal, onProgress });
    });
    const syncing = this.retrySync();
    await restoring.catch(rethrowTyped);
    await syncing;
  }

  /** Rejects with a `BackupError`. */
  exportFile(options: TaskOptions): Promise<ExportResult> {
    return exportFile(this.context, options).catch(rethrowTyped);
  }

  /** Rejects with a `BackupError`. */
  restoreFile(file: ExternalFile, options: TaskOptions): Promise<FileRestoreResult> {
    // A transfer can take minutes, and it resumes afterwards.
    this.cancelSync();
    const restoring = this.runExclusively(async () => {
      await finishInterruptedMerge(this.context);
      return restoreFile(this.context, file, options);
    });
    void this.retrySync();
    return restoring.catch(rethrowTyped);
  }

  private runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = result.catch(() => undefined);
    return result;
  }

  private clearRefusals(): void {
    if (this.gate.pauseCause) this.gate.reset();
    this.fileProblems.clear();
  }

  private async bindJournal(accountUid: string | null): Promise<void> {
    const { journal, queue } = this.context;
    if (journal.state.accountUid === accountUid) return;
    this.gate.reset();
    queue.acknowledge(Infinity);
    await journal.reset(accountUid).finally(() => this.reportJournal());
    await journal.deleteUnusedSnapshots();
  }

  private canUpload(): boolean {
    return this.host.getEntitlement().active && this.gate.pauseCause === null;
  }

  private scheduleUpload(): void {
    const isSignedIn = this.host.getAccountUid() !== null;
    if (isSignedIn && this.canUpload() && !this.isStopped) this.scheduler.scheduleAfterChange();
  }

  private async sync(signal: AbortSignal): Promise<SyncOutcome> {
    const accountUid = this.host.getAccountUid();
    if (accountUid === null || this.isStopped) return 'aborted';
    this.scheduler.cancelTimer();
    this.host.reportState({ activity: 'syncing', progress: null });
    await this.bindJournal(accountUid);
    await this.gate.sendTransaction(this.host.getEntitlement().signedTransaction, signal);

    const damagedProjectIds = [...this.damagedProjectIds];
    try {
      const result = await runSync(this.context, {
        canUpload: this.canUpload(),
        signal,
        fileProblems: this.fileProblems,
        damagedProjectIds,
        onProgress: (activity, progress) => this.host.reportState({ activity, progress }),
      });
      damagedProjectIds.forEach((id) => this.damagedProjectIds.delete(id));
      if (result === 'synced') await this.context.journal.update({ lastSyncedAt: Date.now() });
      return result === 'upload-needed' ? (this.gate.pauseCause ?? result) : result;
    } catch (error) {
      if (isApiError(error, 'subscription_required')) return this.gate.pauseUploads();
      throw error;
    } finally {
      // A leftover file only wastes space until the next sync.
      await this.context.journal.deleteUnusedSnapshots().catch(() => undefined);
    }
  }

  private async syncAndReport(): Promise<SyncOutcome> {
    const { signal } = this.controller;
    const { queue } = this.context;
    const result = await this.sync(signal).catch(getErrorOutcome);
    const outcome = signal.aborted ? 'aborted' : result;
    this.reportJournal({ activity: 'idle', progress: null, ...(outcome !== 'aborted' && { outcome }) });

    if (isRetriable(outcome)) {
      this.scheduler.scheduleRetry();
    } else if (outcome !== 'aborted') {
      this.scheduler.reset();
      // These changes were made during the sync. After a failure, only the next change starts another.
      if (outcome === 'synced' && !queue.isEmpty) this.scheduleUpload();
    }
    return outcome;
  }

  private reportJournal(fields: Partial<BackupState> = {}): void {
    const { base, lastSyncedAt, syncedRecordCount } = this.context.journal.state;
    const hasPendingChanges = !this.context.queue.isEmpty || syncedRecordCount === null;
    this.host.reportState({
      ...fields,
      hasPendingChanges,
      hasBackup: (base?.revision ?? 0) > 0,
      lastSyncedAt,
    });
  }
}
