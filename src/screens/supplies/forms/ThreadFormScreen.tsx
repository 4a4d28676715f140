import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { Button, useDialog } from '@/components/common';
import { getThreadKey } from '@/domain/pattern';
import { deleteRecord, putRecord, type Thread } from '@/domain/records';
import {
  describeIdentity,
  DMC_BRAND,
  findTypedDmcColor,
  formatSkeins,
  resolveThreadIdentity,
  threadFormSchema,
  type ThreadInput,
  type ThreadOutput,
} from '@/domain/supplies';
import type { RootScreenProps, RootStackParamList } from '@/navigation/routes';
import { useAppStore } from '@/store/hooks';
import { selectInventory } from '@/store/supplies';

import { PREVIEW_SIZE, SupplyForm } from './SupplyForm';
import { ThreadFields } from './ThreadFields';
import { useEditedRecord } from './useEditedRecord';
import { useFormExit } from './useFormExit';
import { Bobbin } from '../Bobbin';
import { useSupplyChanges } from '../useSupplyChanges';

function getInitialInput(thread: Thread | undefined, prefill: RootStackParamList['ThreadForm']): ThreadInput {
  if (thread) {
    const { brand, code, name, rgb } = thread;
    return { brand, code, name, rgb, skeinsOwned: String(thread.skeinsOwned), notes: thread.notes ?? '' };
  }
  const { brand = DMC_BRAND, code = '', name, rgb } = prefill ?? {};
  const color = findTypedDmcColor({ brand, code });
  return {
    brand,
    code,
    name: name || (color?.name ?? ''),
    rgb: rgb?.toUpperCase() ?? color?.rgb ?? null,
    skeinsOwned: '1',
    notes: '',
  };
}

export function ThreadFormScreen({ route, navigation }: RootScreenProps<'ThreadForm'>) {
  const store = useAppStore();
  const dialog = useDialog();
  const { saveChanges } = useSupplyChanges();
  const { record: thread, isReadOnly, buildRecord } = useEditedRecord('threads', route.params?.threadId);
  const form = useForm({
    resolver: zodResolver(threadFormSchema),
    defaultValues: getInitialInput(thread, route.params),
  });
  const { isDirty, isSubmitting } = form.formState;
  const exit = useFormExit(isDirty);
  const [brand, code, name, rgb] = useWatch({
    control: form.control,
    name: ['brand', 'code', 'name', 'rgb'],
  });

  async function offerExistingThread(existing: Thread): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: `You already have ${describeIdentity(existing)}`,
      message: `It is in your threads with ${formatSkeins(existing.skeinsOwned)}. Edit that one instead?`,
      confirmLabel: 'Edit existing',
    });
    if (!isConfirmed) return;
    exit.allowLeaving();
    navigation.replace('ThreadForm', { threadId: existing.id });
  }

  async function saveThread(fields: ThreadOutput): Promise<void> {
    const id = getThreadKey(fields);
    const findDuplicate = () =>
      id === thread?.id ? undefined : selectInventory(store.getState()).threads[id];

    // The id is the thread key, so another brand or code makes another record.
    const deletions = thread && thread.id !== id ? [deleteRecord('threads', thread.id)] : [];
    // The callback checks for a duplicate, because one can sync while the Paywall is open.
    const isSaved = await saveChanges(
      () => (findDuplicate() ? [] : [...deletions, putRecord('threads', { ...buildRecord(fields), id })]),
      `${describeIdentity(fields)} ${thread ? 'saved' : 'added'}`,
    );
    if (isSaved) return exit.closeForm();
    const duplicate = findDuplicate();
    if (duplicate) await offerExistingThread(duplicate);
  }

  const hasCode = code.trim() !== '';
  return (
    <SupplyForm
      collection="threads"
      editedItem={thread && { id: thread.id, title: describeIdentity(thread) }}
      preview={{
        picture: <Bobbin rgb={rgb} height={PREVIEW_SIZE} />,
        title: hasCode ? describeIdentity(resolveThreadIdentity({ brand, code })) : 'New thread',
        subtitle: hasCode ? name : 'A DMC number or name fills in the rest.',
      }}
      isReadOnly={isReadOnly}
      isSubmitting={isSubmitting}
      exit={exit}
      onSubmit={form.handleSubmit(saveThread)}
      addAction={
        !route.params?.code && (
          <Button
            isSmall
            isInBar
            variant="secondary"
            label="Add many"
            onPress={() => navigation.replace('AddThreads')}
          />
        )
      }
    >
      <ThreadFields form={form} isReadOnly={isReadOnly} />
    </SupplyForm>
  );
}
