import { useMemo } from 'react';

import { getThreadKey } from '@/domain/pattern';
import {
  findBead,
  getLegendIdentity,
  isItemOwned,
  isThreadInStock,
  type LegendItem,
} from '@/domain/supplies';
import { useAppSelector } from '@/store/hooks';
import { selectInventory } from '@/store/supplies';

import { useAppNavigation } from './useAppNavigation';

interface Ownership {
  isOwned(item: LegendItem): boolean;
  /** Opens the item in its organizer, or the form that adds it. A blend opens its first part not in stock. */
  openItem(item: LegendItem): void;
}

/** Links a legend to the user's supplies. Call it in a screen, not in a sheet's content. */
export function useOwnership(): Ownership {
  const navigation = useAppNavigation();
  const inventory = useAppSelector(selectInventory);
  return useMemo(
    () => ({
      isOwned: (item) => isItemOwned(item, inventory),
      openItem(item) {
        const identity = getLegendIdentity(item);
        const { name, rgb, blendParts } = item;
        if (item.isBead) {
          const bead = findBead(identity, inventory);
          navigation.navigate('BeadForm', bead ? { beadId: bead.id } : { ...identity, color: name });
          return;
        }
        const part =
          blendParts.find((candidate) => !isThreadInStock(candidate, inventory)) ?? blendParts.at(0);
        const thread = part ? { brand: part.brand, code: part.code } : { ...identity, name, rgb };
        const threadId = getThreadKey(thread);
        navigation.navigate('ThreadForm', inventory.threads[threadId] ? { threadId } : thread);
      },
    }),
    [inventory, navigation],
  );
}
