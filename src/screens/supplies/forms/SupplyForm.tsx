import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, Card, IconButton, Text } from '@/components/common';
import { FormScreen, StackHeader } from '@/components/layout';
import { FREE_ORGANIZER_ITEM_COUNT } from '@/constants/limits';
import { RADII, SPACING } from '@/constants/theme';
import type { SupplyCollection } from '@/domain/supplies';
import { usePremiumGate } from '@/hooks/usePremiumGate';

import type { FormExit } from './useFormExit';
import { ORGANIZERS } from '../organizers/organizerConfig';
import { useSupplyChanges } from '../useSupplyChanges';

const EDIT_TITLES: Record<SupplyCollection, string> = {
  threads: 'Edit thread',
  fabrics: 'Edit fabric',
  beads: 'Edit beads',
};

interface SupplyFormProps {
  collection: SupplyCollection;
  /** Undefined in a form that adds an item. */
  editedItem: { id: string; title: string } | undefined;
  preview: { picture: ReactNode; title: string; subtitle: string };
  isReadOnly: boolean;
  isSubmitting: boolean;
  exit: FormExit;
  onSubmit: () => Promise<void>;
  /** Shown in the header of a form that adds an item. */
  addAction?: ReactNode;
  children: ReactNode;
}

/** The frame of the three forms: header, live preview, read-only notice and Save button. */
export function SupplyForm({
  collection,
  editedItem,
  preview,
  isReadOnly,
  isSubmitting,
  exit,
  onSubmit,
  addAction,
  children,
}: SupplyFormProps) {
  const { requestPremium } = usePremiumGate();
  const { deleteItem } = useSupplyChanges();
  const editTitle = isReadOnly ? editedItem?.title : EDIT_TITLES[collection];
  const deleteButton = editedItem && (
    <IconButton
      icon="trash-outline"
      accessibilityLabel={`Delete ${editedItem.title}`}
      isDisabled={exit.isClosing}
      onPress={() => {
        deleteItem(collection, editedItem.id, editedItem.title);
        exit.closeForm();
      }}
    />
  );

  return (
    <FormScreen
      header={
        <StackHeader
          title={editedItem ? editTitle : ORGANIZERS[collection].addLabel}
          trailing={deleteButton ?? addAction}
        />
      }
      footer={
        isReadOnly ? (
          <Button label="Edit with Premium" icon="sparkles" onPress={() => void requestPremium(collection)} />
        ) : (
          <Button label="Save" isDisabled={isSubmitting || exit.isClosing} onPress={() => void onSubmit()} />
        )
      }
    >
      {isReadOnly && (
        <Banner
          title="Read-only"
          message={`The free plan keeps your ${FREE_ORGANIZER_ITEM_COUNT} oldest ${collection} editable. You can still delete this one.`}
        />
      )}
      <Card style={styles.preview}>
        {preview.picture}
        <View style={styles.previewLabels}>
          <Text variant="figure" numberOfLines={2}>
            {preview.title}
          </Text>
          {preview.subtitle !== '' && (
            <Text tone="muted" numberOfLines={2}>
              {preview.subtitle}
            </Text>
          )}
        </View>
      </Card>
      {children}
    </FormScreen>
  );
}

export const PREVIEW_SIZE = 60;

export const formStyles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  column: { flex: 1 },
  group: { gap: SPACING.xs },
});

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, borderRadius: RADII.lg },
  previewLabels: { flex: 1 },
});
