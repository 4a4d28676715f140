import { useMemo } from 'react';

import { getThreadKey } from '@/domain/pattern';
import { indexBeads, isItemOwned, type LegendItem } from '@/domain/supplies/ownership';
import { useAppSelector } from '@/store/hooks';
import { selectBeads } from '@/store/records';

import { useAppNavigation } from './useAppNavigation';

interface Ownership {
  isOwned(item: LegendItem): boolean;
  /** Opens the item in its organizer, or the form that adds it. */
  openItem(item: LegendItem & { name: string; rgb: string }): void;
}

/** Links a legend to the user's supplies. Call it in a screen, not in a sheet's content. */
export function useOwnership(): Ownership {
  const navigation = useAppNavigation();
  const threads = useAppSelector((state) => state.records.threads);
  const beads = useAppSelector(selectBeads);
  return useMemo(() => {
    const inventory = { threads, beadsByKey: indexBeads(beads) };
    return {
      isOwned: (item) => isItemOwned(item, inventory),
      openItem({ brand, code, name, rgb }) {
        const threadId = getThreadKey({ brand, code });
        navigation.navigate('ThreadForm', threads[threadId] ? { threadId } : { brand, code, name, rgb });
      },
    };
  }, [beads, navigation, threads]);
}
