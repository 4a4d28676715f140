import { useEffect } from 'react';
import { z } from 'zod';

import { useDialog } from '@/components/common';
import { formatQuantity } from '@/domain/text';
import { useAppSelector, useDependencies } from '@/store/hooks';

const REPORTED_COUNT_KEY = 'device/reportedDamageCount';

/** Damaged values are kept, so each launch finds them again. This reports them only when their number has grown. */
export function useDamageReport(): void {
  const dialog = useDialog();
  const { values } = useDependencies().storage;
  const damagedCount = useAppSelector((state) => state.device.damagedValueCount);

  useEffect(() => {
    async function reportDamage(): Promise<void> {
      const reportedCount = (await values.read(REPORTED_COUNT_KEY, z.int()).catch(() => null)) ?? 0;
      if (damagedCount > reportedCount) {
        await dialog.alert({
          title: `${formatQuantity(damagedCount, 'saved item')} could not be read`,
          message:
            'Nothing has been deleted, and everything else works as usual. Updating Crosslet or restoring a backup can bring back what is missing.',
        });
      }
      if (damagedCount !== reportedCount) await values.write(REPORTED_COUNT_KEY, damagedCount);
    }
    void reportDamage();
  }, [damagedCount, dialog, values]);
}
