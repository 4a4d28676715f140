import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

import { Button, EmptyState } from '@/components/common';
import { useBottomInset } from '@/components/layout';
import { SPACING } from '@/constants/theme';

/** A padded `FlashList` that returns to its top when `query` changes. */
export function SupplyList<Item>({ query, ...listProps }: FlashListProps<Item> & { query?: string }) {
  const paddingBottom = useBottomInset();
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);
  return (
    <FlashList
      ref={listRef}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom }}
      {...listProps}
    />
  );
}

interface NoResultsProps {
  title: string;
  query: string;
  onClear: () => void;
}

export function NoResults({ title, query, onClear }: NoResultsProps) {
  return (
    <EmptyState isCompact motif="magnifier" title={title} message={`Nothing matches “${query.trim()}”.`}>
      <Button label="Show all" variant="secondary" onPress={onClear} />
    </EmptyState>
  );
}
