import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { Button } from '@/components/common';
import { useBottomInset, useColumnCount } from '@/components/layout';
import { SPACING } from '@/constants/theme';
import type { CarouselRow, CatalogFilter, CatalogRow } from '@/domain/catalog';
import { useTheme } from '@/hooks/useTheme';

import { FailureBanner, FailureState } from './CatalogStates';
import { Carousel, GridRow, GridSkeleton, RowHeading } from './EntryRows';
import type { EntryList } from './queries/useEntryList';

/** In viewport heights from the end of the list. */
const NEXT_PAGE_THRESHOLD = 2;
const SKELETON_ROW_COUNT = 3;

interface EntryListViewProps {
  list: EntryList;
  /** The layout of `list.entries`. */
  rows: CatalogRow[];
  /** A new value scrolls to the top. */
  filter: CatalogFilter;
  header: ReactNode;
  /** Shown if the list has loaded and has no entries. */
  emptyState: ReactElement;
  onSeeAll?: (row: CarouselRow) => void;
}

/** The endless list of the Patterns tab and of a collection, with its loading and failure states. */
export function EntryListView({ list, rows, filter, header, emptyState, onSeeAll }: EntryListViewProps) {
  const { colors } = useTheme();
  const columnCount = useColumnCount();
  const paddingBottom = useBottomInset();
  const listRef = useRef<FlashListRef<CatalogRow>>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { status, failure } = list;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await list.refresh();
    setIsRefreshing(false);
  }

  const renderRow = useCallback(
    ({ item: row }: { item: CatalogRow }) => {
      if (row.kind === 'heading') return <RowHeading title={row.title} />;
      if (row.kind === 'carousel') return <Carousel row={row} onSeeAll={() => onSeeAll?.(row)} />;
      return <GridRow entries={row.entries} columnCount={columnCount} />;
    },
    [columnCount, onSeeAll],
  );

  function renderEmpty(): ReactElement {
    if (status === 'loading') return <GridSkeleton rowCount={SKELETON_ROW_COUNT} columnCount={columnCount} />;
    return (
      <View style={styles.state}>
        {status === 'unavailable' && failure ? (
          <FailureState failure={failure} isRetrying={list.isFetching} onRetry={list.retry} />
        ) : (
          emptyState
        )}
      </View>
    );
  }

  function renderFooter(): ReactElement | null {
    if (!list.hasNextPage) return null;
    if (!failure) return <GridSkeleton rowCount={1} columnCount={columnCount} />;
    if (failure === 'offline') return null;
    return <Button label="Load more" variant="plain" isLoading={list.isFetching} onPress={list.retry} />;
  }

  return (
    <FlashList
      ref={listRef}
      testID="catalog-list"
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={renderRow}
      ListHeaderComponent={
        <View style={styles.header}>
          {status === 'ready' && failure && <FailureBanner failure={failure} onRetry={list.retry} />}
          {status !== 'unavailable' && header}
        </View>
      }
      ListEmptyComponent={renderEmpty()}
      ListFooterComponent={renderFooter()}
      onEndReached={list.loadNextPage}
      onEndReachedThreshold={NEXT_PAGE_THRESHOLD}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={handleRefresh}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
      // Otherwise the list would scroll to follow a row that a new filter moves.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  state: { paddingHorizontal: SPACING.lg },
});
