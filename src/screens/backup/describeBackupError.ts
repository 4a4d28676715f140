import { BackupError, MAX_EXPORT_BYTES, type BackupErrorCode } from '@/backup';

import { describeRequestError } from '../account/describeRequestError';

const MESSAGES: Record<BackupErrorCode, string> = {
  'not-a-backup': 'This is not a Crosslet backup. Choose the ZIP file that Export backup made.',
  damaged: 'This backup is damaged or incomplete. Try another copy.',
  'newer-version': 'This backup is from a newer Crosslet. Update the app and try again.',
  'too-large': `A backup file can hold at most ${Math.round(MAX_EXPORT_BYTES / 2 ** 20)} MB.`,
  unreadable: 'Crosslet was not allowed to open that file. Save a copy to this device and choose it again.',
  'device-storage': 'This device is out of space. Free some up and try again.',
  aborted: 'It was stopped before it finished.',
};

export function describeBackupError(error: unknown): string {
  return error instanceof BackupError ? MESSAGES[error.code] : describeRequestError(error);
}
