import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import type { FailureCause, PauseCause } from '@/backup';
import type { IconName, Tone } from '@/components/common';
import { formatCount, formatQuantity } from '@/domain/text';
import type { BackupStatus } from '@/store/backup';

export interface StatusDescription {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
}

const PAUSE_DETAILS: Record<PauseCause | 'lapsed', string> = {
  lapsed: 'Your backup is kept. New work needs Premium.',
  'purchase-refused': 'We couldn’t confirm your subscription. Try Restore purchases.',
  'purchase-in-use': 'Your subscription is linked to another Crosslet account.',
};

const FAILURE_DETAILS: Record<FailureCause, string> = {
  server: 'Our server is having trouble. Crosslet will keep trying.',
  quota: 'Your backup is full. Export and delete projects you no longer need.',
  'too-large': 'There is too much to send. Export and delete projects you no longer need.',
  'device-storage': 'This device is out of space. Free some up and Crosslet will carry on.',
  'app-outdated': 'Your backup is from a newer Crosslet. Update the app to carry on.',
  'backup-damaged': 'Part of your backup can’t be read. The work on this device is safe.',
  'pattern-damaged': 'A project’s files can’t be read on this device. The rest is backed up.',
};

function describeAge(time: number, now: number): string {
  return now - time < 60_000
    ? 'just now'
    : `${formatDistanceStrict(time, now, { roundingMethod: 'floor' })} ago`;
}

export function describeBackupStatus(
  status: BackupStatus,
  projectCount: number,
  now: number,
): StatusDescription {
  const age = status.lastSyncedAt === null ? null : describeAge(status.lastSyncedAt, now);
  const lastBackup = age ? `Last backed up ${age}` : 'Not backed up yet';
  switch (status.kind) {
    case 'guest':
      return {
        icon: 'cloud-outline',
        tone: 'muted',
        title: 'Cloud backup is off',
        detail: 'Sign in to back up or restore',
      };
    case 'needs-premium':
      return {
        icon: 'cloud-outline',
        tone: 'muted',
        title: 'Cloud backup is off',
        detail: 'Backing up is part of Premium',
      };
    case 'up-to-date': {
      const detail = [formatQuantity(projectCount, 'project'), age].filter(Boolean).join(' · ');
      return { icon: 'cloud-done', tone: 'success', title: 'Everything is backed up', detail };
    }
    case 'waiting':
      return { icon: 'time-outline', tone: 'primary', title: 'Waiting to back up', detail: lastBackup };
    case 'offline':
      return {
        icon: 'cloud-offline',
        tone: 'muted',
        title: 'Offline',
        detail: 'Backup carries on once Crosslet can connect',
      };
    case 'syncing':
    case 'restoring': {
      const isRestoring = status.kind === 'restoring';
      const { progress } = status;
      return {
        icon: isRestoring ? 'cloud-download' : 'cloud-upload',
        tone: 'primary',
        title: isRestoring ? 'Restoring your projects…' : 'Backing up…',
        detail: progress
          ? `${formatCount(progress.completedCount)} of ${formatQuantity(progress.totalCount, 'project')}`
          : 'You can keep stitching',
      };
    }
    case 'paused':
      return {
        icon: 'pause-circle',
        tone: 'warning',
        title: 'Backup is paused',
        detail: PAUSE_DETAILS[status.cause],
      };
    case 'failed':
      return {
        icon: 'alert-circle',
        tone: 'danger',
        title: 'Backup didn’t finish',
        detail: FAILURE_DETAILS[status.cause],
      };
  }
}
