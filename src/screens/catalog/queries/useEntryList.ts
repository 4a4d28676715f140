import { useInfiniteQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useMemo } from 'react';

import { isApiError, type CatalogPage } from '@/api';
import { deduplicateEntries, filterEntries, type CatalogEntry, type CatalogFilter } from '@/domain/catalog';
import { useDependencies } from '@/store/hooks';

import { catalogKeys, invalidateListings, STALE_TIME_MS } from './queryKeys';
import { useIsScreenVisible, useRecovery, type CatalogFailure } from './useRecovery';
import { useCachedSnapshot } from './useSnapshot';

export interface EntryList {
  entries: CatalogEntry[];
  /** The number of matches, including those on pages that are not loaded yet. */
  totalCount: number;
  /** `unavailable` means a failure with neither a reply nor a cached snapshot. */
  status: 'loading' | 'ready' | 'unavailable';
  failure: CatalogFailure | null;
  isFetching: boolean;
  hasNextPage: boolean;
  loadNextPage(): void;
  retry(): void;
  refresh(): Promise<void>;
}

/**
 * Lists the server's entries that match `filter`, which must be memoized.
 * The cached snapshot supplies the matches until the first page arrives, and after a failure.
 */
export function useEntryList(filter: CatalogFilter): EntryList {
  const { api } = useDependencies();
  const queryClient = useQueryClient();
  const isVisible = useIsScreenVisible();
  const { data: snapshot, isPending: isReadingCache } = useCachedSnapshot();
  const queryKey = catalogKeys.getList(filter);
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      api.catalog.listEntries(
        {
          q: filter.searchText || undefined,
          collection: filter.collectionId,
          difficulty: filter.difficulty,
          format: filter.format,
          page: pageParam,
        },
        { signal },
      ),
    initialPageParam: 1,
    getNextPageParam: (lastPage, _pages, lastPageNumber) => (lastPage.next ? lastPageNumber + 1 : null),
    enabled: isVisible,
    staleTime: STALE_TIME_MS,
  });
  const { hasNextPage, isFetching } = query;
  const pages = query.data?.pages;

  function retry(): void {
    // `not_found` means that the catalog has shrunk, so the loaded pages are outdated too.
    const canResume = query.isFetchNextPageError && !isApiError(query.error, 'not_found');
    void (canResume ? query.fetchNextPage : query.refetch)({ cancelRefetch: false });
    void queryClient.refetchQueries(
      { queryKey: catalogKeys.snapshotRefresh, stale: true },
      { cancelRefetch: false },
    );
  }
  const failure = useRecovery(query, retry);

  const usesCache = !pages || (failure !== null && hasNextPage);
  const entries = useMemo(() => {
    const serverEntries = pages?.flatMap((page) => page.results) ?? [];
    const cachedEntries = usesCache && snapshot ? filterEntries(snapshot.entries, filter) : [];
    return deduplicateEntries([...serverEntries, ...cachedEntries]);
  }, [filter, pages, snapshot, usesCache]);

  function getStatus(): EntryList['status'] {
    if (pages || entries.length > 0) return 'ready';
    if (!failure || isReadingCache) return 'loading';
    return snapshot ? 'ready' : 'unavailable';
  }

  return {
    entries,
    totalCount: pages && !failure ? pages[0].count : entries.length,
    status: getStatus(),
    failure,
    isFetching,
    hasNextPage,
    loadNextPage() {
      if (hasNextPage && !isFetching && !query.isError) void query.fetchNextPage();
    },
    retry,
    async refresh() {
      // A refetch requests every loaded page in sequence, and the user is at the top of the list.
      queryClient.setQueryData<InfiniteData<CatalogPage>>(queryKey, (data) =>
        data && data.pages.length > 1 && !failure
          ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
          : undefined,
      );
      await invalidateListings(queryClient);
    },
  };
}
