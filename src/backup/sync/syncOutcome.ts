import { isApiError } from '@/api';

import { toBackupError } from '../BackupError';
import type { FileProblem } from './pushSnapshot';
import type { PauseCause } from './SubscriptionGate';

export type FailureCause = FileProblem | 'server' | 'device-storage' | 'app-outdated' | 'backup-damaged';

/** How a sync ended. `upload-needed` is that of a device without Premium that has changes. */
export type SyncOutcome = 'synced' | 'upload-needed' | 'offline' | 'aborted' | PauseCause | FailureCause;

/** Whether trying again can help without the user doing anything. */
export function isRetriable(outcome: SyncOutcome): boolean {
  return outcome === 'offline' || outcome === 'server' || outcome === 'device-storage';
}

export function getErrorOutcome(error: unknown): SyncOutcome {
  if (isApiError(error, 'aborted', 'not_authenticated')) return 'aborted';
  if (isApiError(error, 'offline', 'timeout')) return 'offline';
  if (isApiError(error, 'payload_too_large')) return 'too-large';
  if (isApiError(error)) return 'server';

  const { code } = toBackupError(error);
  if (code === 'newer-version') return 'app-outdated';
  if (code === 'aborted' || code === 'too-large' || code === 'device-storage') return code;
  return 'backup-damaged';
}
