import { getThreadKey } from '@/domain/pattern';
import { addSkeins, DMC_BRAND, findDmcColor } from '@/domain/supplies';
import type { Runtime } from '@/runtime';
import { saveRecords } from '@/store/records';
import { selectInventory } from '@/store/supplies';

/** Stores DMC threads with the given numbers of skeins. */
export async function seedThreads({ store }: Runtime, skeinsByCode: Record<string, number>): Promise<void> {
  const inventory = selectInventory(store.getState());
  const changes = Object.entries(skeinsByCode).map(([code, skeinCount]) => {
    const identity = { brand: DMC_BRAND, code };
    const item = findDmcColor(getThreadKey(identity)) ?? { ...identity, name: '', rgb: null };
    return addSkeins({ item, skeinCount }, inventory);
  });
  await store.dispatch(saveRecords(changes));
}
