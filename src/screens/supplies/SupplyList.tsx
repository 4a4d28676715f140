import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ComponentProps } from 'react';

import { Button, EmptyState } from '@/components/common';
import { useBottomInset } from '@/components/layout';
import { SPACING } from '@/constants/theme';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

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

export function SupplyEmptyState({ motif, icon, ...stateProps }: ComponentProps<typeof EmptyState>) {
  const isShortWindow = useIsShortWindow();
  return (
    <EmptyState
      isCompact
      {...(!isShortWindow && { motif, icon, style: { marginTop: SPACING.lg } })}
      {...stateProps}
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
    <SupplyEmptyState motif="magnifier" title={title} message={`Nothing matches “${query.trim()}”.`}>
      <Button label="Show all" variant="secondary" onPress={onClear} />
    </SupplyEmptyState>
  );
}
