import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { BackupError, type FileRestoreResult } from '@/backup';
import { Banner, Button, EmptyState, ProgressBar, Text, useDialog } from '@/components/common';
import { ScrollScreen, StackHeader } from '@/components/layout';
import { formatQuantity } from '@/domain/text';
import { exportBackup, restoreBackupFile } from '@/store/backup';
import { useAppDispatch, useDependencies } from '@/store/hooks';

import { describeBackupError } from './describeBackupError';

function describeRestoration({ hasChanges, addedProjectCount }: FileRestoreResult): {
  title: string;
  message: string;
} {
  if (!hasChanges)
    return { title: 'Already up to date', message: 'Everything in that file is on this device.' };
  const added = addedProjectCount > 0 ? `${formatQuantity(addedProjectCount, 'project')} added. ` : '';
  return {
    title: 'Backup restored',
    message: `${added}Progress, goals and supplies are combined with what was here.`,
  };
}

export function BackupFileScreen() {
  const dispatch = useAppDispatch();
  const dialog = useDialog();
  const { externalFiles } = useDependencies().services;
  const [fraction, setFraction] = useState(0);
  const exportController = useRef<AbortController>(null);
  useEffect(() => () => exportController.current?.abort(), []);

  const exporting = useMutation({
    mutationFn() {
      exportController.current = new AbortController();
      return dispatch(exportBackup({ onProgress: setFraction, signal: exportController.current.signal }));
    },
  });

  const restoring = useMutation({
    async mutationFn() {
      const file = await externalFiles.pick().catch((error: unknown) => {
        throw new BackupError('unreadable', `The picker failed: ${String(error)}`);
      });
      return file && dispatch(restoreBackupFile(file, { onProgress: setFraction }));
    },
    onSuccess: (result) => void (result && dialog.alert(describeRestoration(result))),
  });

  function startTransfer(transfer: { mutate: () => void }): void {
    exporting.reset();
    restoring.reset();
    setFraction(0);
    transfer.mutate();
  }

  const isBusy = exporting.isPending || restoring.isPending;
  const skippedCount = exporting.data?.skippedProjectCount ?? 0;
  return (
    <ScrollScreen header={<StackHeader title="Backup file" />}>
      <EmptyState
        isCompact
        motif="bobbin"
        title="One file with everything"
        message="Your patterns, progress, goals and supplies in a ZIP file, to keep wherever you like."
      >
        {isBusy && (
          <ProgressBar
            fraction={fraction}
            accessibilityLabel={exporting.isPending ? 'Exporting' : 'Restoring'}
          />
        )}
        {exporting.isError && (
          <Banner tone="error" title="Nothing was exported" message={describeBackupError(exporting.error)} />
        )}
        {restoring.isError && (
          <Banner tone="error" title="Nothing was restored" message={describeBackupError(restoring.error)} />
        )}
        {skippedCount > 0 && (
          <Banner
            tone="warning"
            title={`${formatQuantity(skippedCount, 'project')} left out`}
            message="Their files could not be read on this device. Everything else is in the export."
          />
        )}
        <Button
          label="Export backup"
          icon="share-outline"
          isLoading={exporting.isPending}
          isDisabled={restoring.isPending}
          onPress={() => startTransfer(exporting)}
        />
        <Button
          label="Restore from a file"
          icon="folder-open-outline"
          variant="secondary"
          isLoading={restoring.isPending}
          isDisabled={exporting.isPending}
          onPress={() => startTransfer(restoring)}
        />
        <Text variant="caption" tone="muted" align="center">
          Restoring adds to what is on this device. It deletes nothing and makes no duplicates.
        </Text>
      </EmptyState>
    </ScrollScreen>
  );
}
