import { recordPurchase, type Shortage } from '@/domain/supplies';
import { useDependencies } from '@/store/hooks';

import { useSupplyChanges } from '../useSupplyChanges';

export function useRecordPurchases(): (shortages: readonly Shortage[], message: string) => Promise<boolean> {
  const { crypto } = useDependencies().services;
  const { saveChanges } = useSupplyChanges();
  return (shortages, message) =>
    saveChanges(
      (inventory) =>
        shortages.map((shortage) => recordPurchase(shortage, inventory, () => crypto.createUuid())),
      message,
    );
}
