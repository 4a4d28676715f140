import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { isApiError } from '@/api';
import { Banner, Button, CheckboxRow, MenuGroup, MenuRow, useDialog, useToast } from '@/components/common';
import { ScrollScreen, StackHeader } from '@/components/layout';
import type { RootScreenProps } from '@/navigation/routes';
import { deleteAccount } from '@/store/account';
import { useAppDispatch } from '@/store/hooks';

import { describeRequestError } from './describeRequestError';
import { useAccountOrLeave } from './useAccountOrLeave';

export function DeleteAccountScreen({ navigation }: RootScreenProps<'DeleteAccount'>) {
  const dispatch = useAppDispatch();
  const dialog = useDialog();
  const toast = useToast();
  const account = useAccountOrLeave();
  const [shouldEraseDevice, setShouldEraseDevice] = useState(false);

  const deletion = useMutation({
    mutationFn: () => dispatch(deleteAccount({ shouldEraseDevice })),
    onSuccess: () => toast.show({ tone: 'success', message: 'Your account has been deleted' }),
    onError(error) {
      // Both failures end the session and close this screen, so its banner cannot report them.
      if (isApiError(error, 'not_authenticated')) {
        void dialog.alert({
          title: 'Sign in again first',
          message: 'You were signed out, so nothing was deleted.',
        });
      } else if (!isApiError(error)) {
        void dialog.alert({
          title: 'Your account has been deleted',
          message: 'Some data could not be removed from this device. Deleting the app removes it.',
        });
      }
    },
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: 'Delete your account?',
      message: shouldEraseDevice
        ? 'Your backup and everything on this device will be deleted. This cannot be undone.'
        : 'Your backup will be deleted. This cannot be undone.',
      confirmLabel: shouldEraseDevice ? 'Delete and erase' : 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <ScrollScreen
      header={<StackHeader title="Delete account" subtitle={account?.email} />}
      footer={
        <>
          {deletion.isError && <Banner tone="error" message={describeRequestError(deletion.error)} />}
          <Button
            label="Delete my account"
            variant="danger"
            isLoading={deletion.isPending}
            onPress={() => void confirmDeletion()}
          />
        </>
      }
    >
      <Banner
        tone="warning"
        title="Store billing continues"
        message="Deleting your account does not cancel a subscription. Cancel it in your store account first."
      />
      <MenuGroup title="What happens">
        <MenuRow
          icon="cloud-offline-outline"
          title="Your cloud backup is deleted"
          subtitle="Every pattern file and earlier version, for good"
        />
        <MenuRow
          icon="log-out-outline"
          title="Every device is signed out"
          subtitle="Each keeps the work that is on it"
        />
      </MenuGroup>
      <MenuGroup title="This device">
        <CheckboxRow
          title="Also erase this device"
          subtitle="Removes all projects, goals and supplies"
          isChecked={shouldEraseDevice}
          onChange={setShouldEraseDevice}
        />
        <MenuRow
          icon="share-outline"
          title="Export a copy first"
          subtitle="One file with everything"
          onPress={() => navigation.navigate('BackupFile')}
        />
      </MenuGroup>
    </ScrollScreen>
  );
}
