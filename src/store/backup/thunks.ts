import type { BackupRevision } from '@/api';
import type { ExportResult, FileRestoreResult } from '@/backup';
import type { TaskOptions } from '@/formats';
import type { ExternalFile } from '@/services';

import { loadToken } from '../account';
import { readProjectSnapshot } from '../projects';
import type { AppThunk } from '../types';

/** Resolves to whether everything is backed up. Never rejects: the status has the cause. */
export function backUpNow(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { backup }) => {
    await dispatch(loadToken());
    return (await backup.retrySync()) === 'synced';
  };
}

/** Replaces the unreadable files of a project by the backed-up ones. Resolves to whether it can be opened now. */
export function repairProject(projectId: string): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { backup }) => {
    await backup.retrySync(projectId);
    return dispatch(readProjectSnapshot(projectId)).then(
      () => true,
      () => false,
    );
  };
}

/** Newest first. */
export function listBackupRevisions(): AppThunk<Promise<BackupRevision[]>> {
  return (_dispatch, _getState, { api }) => api.backup.listRevisions();
}

/** See `revertToRevision`. Rejects with an `ApiError` or a `BackupError`. */
export function restoreBackupRevision(revision: number): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { backup }) => backup.restoreRevision(revision);
}

/** Rejects with a `BackupError`. */
export function exportBackup(options: TaskOptions = {}): AppThunk<Promise<ExportResult>> {
  return (_dispatch, _getState, { backup }) => backup.exportFile(options);
}

/** Merges an exported file into the device and releases the file. Rejects with a `BackupError`. */
export function restoreBackupFile(
  file: ExternalFile,
  options: TaskOptions = {},
): AppThunk<Promise<FileRestoreResult>> {
  return (_dispatch, _getState, { backup }) =>
    backup.restoreFile(file, options).finally(() => file.release().catch(() => undefined));
}
