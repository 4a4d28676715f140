import { useMutation, useQuery } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { ActivityIndicator } from 'react-native';

import {
  Badge,
  Button,
  EmptyState,
  MenuGroup,
  MenuRow,
  Skeleton,
  Text,
  useDialog,
  useToast,
} from '@/components/common';
import { ScrollScreen, StackHeader } from '@/components/layout';
import { RADII } from '@/constants/theme';
import { formatQuantity } from '@/domain/text';
import { useTheme } from '@/hooks/useTheme';
import { listBackupRevisions, restoreBackupRevision } from '@/store/backup';
import { useAppDispatch } from '@/store/hooks';

import { describeBackupError } from './describeBackupError';
import { useAccountOrLeave } from '../account/useAccountOrLeave';

export function BackupHistoryScreen() {
  const dispatch = useAppDispatch();
  const dialog = useDialog();
  const toast = useToast();
  const { colors } = useTheme();
  useAccountOrLeave();

  const revisions = useQuery({
    queryKey: ['backupRevisions'],
    queryFn: () => dispatch(listBackupRevisions()),
    gcTime: 0,
  });
  const restoration = useMutation({
    mutationFn: (revision: number) => dispatch(restoreBackupRevision(revision)),
    onSuccess() {
      toast.show({ tone: 'success', message: 'That version is restored' });
      void revisions.refetch();
    },
    onError: (error) =>
      void dialog.alert({ title: 'That version was not restored', message: describeBackupError(error) }),
  });

  async function confirmRestoration(revision: number, time: string): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: `Go back to ${time}?`,
      message:
        'Its projects and supplies return to how they were, and deleted ones come back. Anything added since stays. Your current work is backed up first, so you can return to it.',
      confirmLabel: 'Restore this version',
    });
    if (isConfirmed) restoration.mutate(revision);
  }

  return (
    <ScrollScreen header={<StackHeader title="Earlier versions" />}>
      {revisions.isPending &&
        [0, 1, 2].map((index) => <Skeleton key={index} height={64} radius={RADII.md} />)}
      {revisions.isError && !revisions.data && (
        <EmptyState
          icon="cloud-offline-outline"
          title="Versions could not be loaded"
          message={describeBackupError(revisions.error)}
        >
          <Button
            label="Try again"
            icon="refresh"
            isLoading={revisions.isFetching}
            onPress={() => void revisions.refetch()}
          />
        </EmptyState>
      )}
      {revisions.data?.length === 0 && (
        <EmptyState
          motif="cloud"
          title="No versions yet"
          message="Once your work is backed up, its last 30 versions are kept here."
        />
      )}
      {revisions.data && revisions.data.length > 0 && (
        <>
          <Text tone="muted">Deleted a project or unmarked too much? Go back to a version from before.</Text>
          <MenuGroup>
            {revisions.data.map(({ revision, createdAt, projectCount }, index) => {
              const time = format(new Date(createdAt), 'd MMM yyyy, HH:mm');
              const isRestoring = restoration.isPending && restoration.variables === revision;
              const latestBadge = index === 0 ? <Badge label="Latest" tone="success" /> : undefined;
              return (
                <MenuRow
                  key={revision}
                  title={time}
                  subtitle={`Version ${revision} · ${formatQuantity(projectCount, 'project')}`}
                  trailing={isRestoring ? <ActivityIndicator color={colors.primary} /> : latestBadge}
                  isDisabled={restoration.isPending}
                  onPress={() => void confirmRestoration(revision, time)}
                />
              );
            })}
          </MenuGroup>
        </>
      )}
    </ScrollScreen>
  );
}
