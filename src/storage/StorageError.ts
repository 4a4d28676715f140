export type StorageErrorCode = 'missing' | 'damaged' | 'newer-version';

/** Stored data that cannot be used. The data is left as it is. */
export class StorageError extends Error {
  override name = 'StorageError';

  constructor(
    readonly code: StorageErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** Whether a backup may replace the data. Data of a later release is neither missing nor damaged. */
export function isRepairableError(error: unknown): boolean {
  return error instanceof StorageError && error.code !== 'newer-version';
}
