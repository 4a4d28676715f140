import { useEffect, useState } from 'react';

import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { selectBackupStatus, type BackupStatus } from '@/store/backup';
import { selectProjects } from '@/store/records';

import { describeBackupStatus, type StatusDescription } from './describeBackupStatus';

const AGE_REFRESH_INTERVAL_MS = 30_000;

export function useBackupStatus(): StatusDescription & { status: BackupStatus } {
  const status = useFocusedSelector(selectBackupStatus);
  const projectCount = useFocusedSelector(selectProjects).length;
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), AGE_REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return { status, ...describeBackupStatus(status, projectCount, now) };
}
