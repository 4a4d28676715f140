import { useState } from 'react';

import type { RecordOf } from '@/domain/records';
import type { SupplyCollection } from '@/domain/supplies';
import { useAppSelector, useAppStore, useDependencies } from '@/store/hooks';
import { selectReadOnlySupplyIds } from '@/store/supplies';

interface EditedRecord<Name extends SupplyCollection> {
  /** The record as it was when the form opened. Undefined in a form that adds one. */
  record: RecordOf<Name> | undefined;
  isReadOnly: boolean;
  /** The fields that no form edits: those of `record`, or new ones. */
  getBaseFields(): { id: string; createdAt: number };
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
    getBaseFields: () => ({
      id: record?.id ?? crypto.createUuid(),
      createdAt: record?.createdAt ?? Date.now(),
    }),
  };
}
