import { useState } from 'react';

import type { RecordOf } from '@/domain/records';
import { applyEdits, type SupplyCollection } from '@/domain/supplies';
import { useAppSelector, useAppStore, useDependencies } from '@/store/hooks';
import { selectReadOnlySupplyIds } from '@/store/supplies';

type FormFields<Name extends SupplyCollection> = Omit<RecordOf<Name>, 'id' | 'createdAt' | 'updatedAt'>;

interface EditedRecord<Name extends SupplyCollection> {
  /** The record as it was when the form opened. Undefined in a form that adds one. */
  record: RecordOf<Name> | undefined;
  isReadOnly: boolean;
  /** Returns the record to save. A field that the user left unchanged takes any value that synced meanwhile. */
  buildRecord(fields: FormFields<Name>): RecordOf<Name>;
}

export function useEditedRecord<Name extends SupplyCollection>(
  collection: Name,
  id: string | undefined,
): EditedRecord<Name> {
  const store = useAppStore();
  const { crypto } = useDependencies().services;
  const [record] = useState(() => (id ? store.getState().records[collection][id] : undefined));
  const isReadOnly = useAppSelector((state) => selectReadOnlySupplyIds(state, collection).has(id ?? ''));
  return {
    record,
    isReadOnly,
    buildRecord(fields) {
      const base = record ?? { id: crypto.createUuid(), createdAt: Date.now(), updatedAt: Date.now() };
      const edited = { ...base, ...fields } as RecordOf<Name>;
      const current = store.getState().records[collection][base.id];
      return record && current ? applyEdits(record, edited, current) : edited;
    },
  };
}
