import { createSelector } from '@reduxjs/toolkit';

import type { BackupState, FailureCause, PauseCause, Progress } from '@/backup';

import { selectAccount } from '../account';
import { selectIsPremium } from '../entitlement';
import type { RootState } from '../types';

type StatusDetails =
  | { kind: 'guest' | 'needs-premium' | 'up-to-date' | 'waiting' | 'offline' }
  /** `progress` counts pattern files while syncing, and projects while restoring. */
  | { kind: 'syncing' | 'restoring'; progress: Progress | null }
  | { kind: 'paused'; cause: 'lapsed' | PauseCause }
  | { kind: 'failed'; cause: FailureCause };

export type BackupStatus = StatusDetails & { lastSyncedAt: number | null };

function describeOutcome({ outcome, hasPendingChanges }: BackupState): StatusDetails {
  switch (outcome) {
    case null:
    case 'aborted':
    case 'upload-needed':
      return { kind: 'waiting' };
    case 'synced':
      return { kind: hasPendingChanges ? 'waiting' : 'up-to-date' };
    case 'offline':
      return { kind: 'offline' };
    case 'purchase-refused':
    case 'purchase-in-use':
      return { kind: 'paused', cause: outcome };
    default:
      return { kind: 'failed', cause: outcome };
  }
}

function describeBackup(backup: BackupState, isPremium: boolean, isOnline: boolean): StatusDetails {
  const { activity, progress } = backup;
  if (activity === 'restoring') return { kind: activity, progress };
  const details = describeOutcome(backup);
  if (!isPremium && details.kind !== 'failed')
    return backup.hasBackup ? { kind: 'paused', cause: 'lapsed' } : { kind: 'needs-premium' };
  if (!isOnline) return { kind: 'offline' };
  return activity === 'syncing' ? { kind: activity, progress } : details;
}

export const selectBackupStatus = createSelector(
  (state: RootState) => selectAccount(state) !== null,
  (state: RootState) => state.backup,
  selectIsPremium,
  (state: RootState) => state.device.isOnline,
  (isSignedIn, backup, isPremium, isOnline): BackupStatus =>
    isSignedIn
      ? { ...describeBackup(backup, isPremium, isOnline), lastSyncedAt: backup.lastSyncedAt }
      : { kind: 'guest', lastSyncedAt: null },
);
