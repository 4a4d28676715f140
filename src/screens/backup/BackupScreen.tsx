import { useMutation } from '@tanstack/react-query';

import { Button, EmptyState, MenuGroup, MenuRow, ProgressBar } from '@/components/common';
import { ScrollScreen, StackHeader } from '@/components/layout';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import type { RootScreenProps } from '@/navigation/routes';
import { backUpNow } from '@/store/backup';
import { selectIsPremium } from '@/store/entitlement';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { useBackupStatus } from './useBackupStatus';
import { RestorePurchasesRow } from '../paywall/RestorePurchasesRow';

export function BackupScreen({ navigation }: RootScreenProps<'Backup'>) {
  const dispatch = useAppDispatch();
  const { ensureAllowed } = usePremiumGate();
  const isPremium = useAppSelector(selectIsPremium);
  const { status, icon, title, detail } = useBackupStatus();
  const backup = useMutation({
    mutationFn: async () => (await ensureAllowed('backup')) && dispatch(backUpNow()),
  });

  const isRunning = status.kind === 'syncing' || status.kind === 'restoring';
  const progress = isRunning ? status.progress : null;
  const hasProblem = status.kind === 'failed' || status.kind === 'paused' || status.kind === 'offline';

  return (
    <ScrollScreen header={<StackHeader title="Cloud backup" />}>
      <EmptyState
        isCompact
        motif={hasProblem ? undefined : 'cloud'}
        icon={icon}
        title={title}
        message={detail}
      >
        {progress && (
          <ProgressBar fraction={progress.completedCount / progress.totalCount} accessibilityLabel={title} />
        )}
        {status.kind === 'guest' ? (
          <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
        ) : (
          <Button
            label={isPremium ? 'Back up now' : 'Back up with Premium'}
            variant={isPremium ? 'primary' : 'accent'}
            isLoading={isRunning || backup.isPending}
            onPress={() => backup.mutate()}
          />
        )}
      </EmptyState>
      <MenuGroup>
        {status.kind !== 'guest' && (
          <MenuRow
            icon="time-outline"
            title="Earlier versions"
            subtitle="Undo a deletion or a mistake"
            onPress={() => navigation.navigate('BackupHistory')}
          />
        )}
        <MenuRow
          icon="share-outline"
          title="Backup file"
          subtitle="Export or restore, free for everyone"
          onPress={() => navigation.navigate('BackupFile')}
        />
        {status.kind === 'paused' && <RestorePurchasesRow />}
      </MenuGroup>
      <MenuGroup title="How it works">
        <MenuRow title="It runs by itself" subtitle="Within minutes, or as soon as you’re back online." />
        <MenuRow
          title="Every device keeps its stitches"
          subtitle="Work from your phone and your tablet is combined, never overwritten."
        />
        <MenuRow
          title="Restoring is always free"
          subtitle="Sign in on a new phone and everything comes back."
        />
      </MenuGroup>
    </ScrollScreen>
  );
}
