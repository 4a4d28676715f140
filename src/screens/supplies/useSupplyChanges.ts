import { useMemo } from 'react';

import { useToast } from '@/components/common';
import { deleteRecord, type RecordChange } from '@/domain/records';
import type { Inventory, SupplyCollection } from '@/domain/supplies';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { useAppStore } from '@/store/hooks';
import { saveRevertibly, selectBlockedCollection, selectInventory } from '@/store/supplies';

interface SupplyChanges {
  /**
   * Saves the changes and shows `message` with an undo action. If they exceed the free tier, it opens the Paywall
   * first, and calls `createChanges` again after a purchase. Resolves to whether any change was made.
   */
  saveChanges(createChanges: (inventory: Inventory) => RecordChange[], message: string): Promise<boolean>;
  deleteItem(collection: SupplyCollection, id: string, title: string): void;
}

export function useSupplyChanges(): SupplyChanges {
  const store = useAppStore();
  const toast = useToast();
  const { requestPremium } = usePremiumGate();

  return useMemo(() => {
    function saveWithUndo(changes: RecordChange[], message: string, tone: 'info' | 'success'): void {
      const revertChanges = store.dispatch(saveRevertibly(changes));
      const undoChanges = () => {
        if (revertChanges().hasLaterChanges) toast.show({ message: 'Changes made since then were kept' });
      };
      toast.show({ message, tone, action: { label: 'Undo', onPress: undoChanges } });
    }
    return {
      async saveChanges(createChanges, message) {
        let changes = createChanges(selectInventory(store.getState()));
        const blockedCollection = selectBlockedCollection(store.getState(), changes);
        if (blockedCollection) {
          if (!(await requestPremium(blockedCollection))) return false;
          changes = createChanges(selectInventory(store.getState()));
        }
        if (changes.length === 0) return false;
        saveWithUndo(changes, message, 'success');
        return true;
      },
      deleteItem: (collection, id, title) =>
        saveWithUndo([deleteRecord(collection, id)], `${title} deleted`, 'info'),
    };
  }, [requestPremium, store, toast]);
}
