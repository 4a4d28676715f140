import { isAbortError } from '@/formats';
import { StorageError } from '@/storage';

export type BackupErrorCode =
  | 'not-a-backup'
  | 'damaged'
  | 'newer-version'
  | 'too-large'
  /** The system denied access to the chosen file. */
  | 'unreadable'
  /** The device could not read or write the app's own storage. */
  | 'device-storage'
  | 'aborted';

export class BackupError extends Error {
  override name = 'BackupError';

  constructor(
    readonly code: BackupErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function isBackupError(error: unknown, code: BackupErrorCode): error is BackupError {
  return error instanceof BackupError && error.code === code;
}

/** The file system's errors have no common type, so every unknown error is attributed to it. */
export function toBackupError(error: unknown): BackupError {
  if (error instanceof BackupError) return error;
  if (error instanceof StorageError && error.code === 'newer-version')
    return new BackupError('newer-version', error.message);
  return new BackupError(isAbortError(error) ? 'aborted' : 'device-storage', String(error));
}

/** Runs `decode` on data from outside the app, and reports whatever it throws as damage to `subject`. */
export function decodeOrThrow<Result>(subject: string, decode: () => Result): Result {
  try {
    return decode();
  } catch (error) {
    if (error instanceof BackupError) throw error;
    const isNewer = error instanceof StorageError && error.code === 'newer-version';
    throw new BackupError(
      isNewer ? 'newer-version' : 'damaged',
      `Cannot decode ${subject}: ${String(error)}`,
    );
  }
}
