import { Icon, MenuRow } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { useBackupStatus } from './useBackupStatus';

export function BackupStatusRow() {
  const navigation = useAppNavigation();
  const { icon, tone, title, detail } = useBackupStatus();
  return (
    <MenuRow
      leading={<Icon name={icon} tone={tone} />}
      title={title}
      subtitle={detail}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
