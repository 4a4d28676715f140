export * from './BackupEngine';
export { BackupError, type BackupErrorCode } from './BackupError';
export type { Progress } from './context';
export type { ExportResult, FileRestoreResult } from './exportFile';
export { MAX_ARCHIVE_BYTES as MAX_EXPORT_BYTES } from './formats/archive';
export type { PauseCause } from './sync/SubscriptionGate';
export type { FailureCause } from './sync/syncOutcome';
export { getRetryDelay } from './sync/SyncScheduler';
