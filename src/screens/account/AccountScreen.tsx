import { useMutation } from '@tanstack/react-query';

import { MenuGroup, MenuRow, useDialog, useToast } from '@/components/common';
import { ScrollScreen, StackHeader } from '@/components/layout';
import type { RootScreenProps } from '@/navigation/routes';
import { setDisplayName, signOut } from '@/store/account';
import { selectBackupStatus } from '@/store/backup';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { describeRequestError } from './describeRequestError';
import { useAccountOrLeave } from './useAccountOrLeave';
import { BackupStatusRow } from '../backup/BackupStatusRow';

const MAX_NAME_LENGTH = 60;

export function AccountScreen({ navigation }: RootScreenProps<'Account'>) {
  const dispatch = useAppDispatch();
  const dialog = useDialog();
  const toast = useToast();
  const account = useAccountOrLeave();
  const isBackedUp = useAppSelector(selectBackupStatus).kind === 'up-to-date';

  const renaming = useMutation({ mutationFn: (name: string) => dispatch(setDisplayName(name)) });

  async function editName(initialValue: string, message?: string): Promise<void> {
    const name = await dialog.prompt({
      title: 'Your name',
      message,
      label: 'Name',
      confirmLabel: 'Save',
      initialValue,
      validate: (text) =>
        text.length > MAX_NAME_LENGTH ? `Use at most ${MAX_NAME_LENGTH} characters` : undefined,
    });
    if (name !== null)
      renaming.mutate(name, { onError: (error) => void editName(name, describeRequestError(error)) });
  }

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: 'Sign out?',
      message: `Your projects and supplies stay on this device.${isBackedUp ? '' : ' Your latest work may not be backed up.'}`,
      confirmLabel: 'Sign out',
    });
    if (!isConfirmed) return;
    await dispatch(signOut());
    toast.show({ message: 'You’re signed out' });
  }

  return (
    <ScrollScreen header={<StackHeader title="Account" />}>
      <MenuGroup title="Your details">
        <MenuRow icon="mail-outline" title="Email" subtitle={account?.email} />
        <MenuRow
          icon="person-outline"
          title="Name"
          subtitle={renaming.isPending ? 'Saving…' : (account?.displayName ?? 'Add your name')}
          isDisabled={renaming.isPending}
          onPress={() => void editName(account?.displayName ?? '')}
        />
      </MenuGroup>
      <MenuGroup title="Cloud backup">
        <BackupStatusRow />
      </MenuGroup>
      <MenuGroup>
        <MenuRow
          icon="log-out-outline"
          title="Sign out"
          trailing={null}
          onPress={() => void confirmSignOut()}
        />
        <MenuRow
          icon="trash-outline"
          title="Delete account"
          isDanger
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </MenuGroup>
    </ScrollScreen>
  );
}
