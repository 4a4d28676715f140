import type { Services } from '@/services';

import { ChartStore } from './ChartStore';
import { MaskStore } from './MaskStore';
import { RecordStore } from './RecordStore';
import { ValueStore } from './ValueStore';
import { WriteQueue } from './WriteQueue';

export { decodeChart, encodeChart } from './chartFile';
export type { PatternFiles } from './ChartStore';
export * from './paths';
export { isRepairableError, StorageError, type StorageErrorCode } from './StorageError';
export { QUARANTINE_PREFIX } from './ValueStore';

export interface Storage {
  charts: ChartStore;
  masks: MaskStore;
  records: RecordStore;
  /** Values of this device alone, such as settings and caches. */
  values: ValueStore;
  writeQueue: WriteQueue;
}

export function createStorage(
  { files, keyValueStore, crypto }: Pick<Services, 'files' | 'keyValueStore' | 'crypto'>,
  onFailingChange: (isFailing: boolean) => void,
): Storage {
  const writeQueue = new WriteQueue(onFailingChange);
  const values = new ValueStore(keyValueStore, writeQueue);
  return {
    charts: new ChartStore(files, crypto),
    masks: new MaskStore(files, writeQueue),
    records: new RecordStore(values),
    values,
    writeQueue,
  };
}
