import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { isApiError, type CatalogPage } from '@/api';
import { deduplicateEntries, filterEntries, type CatalogEntry, type CatalogFilter } from '@/domain/catalog';
import { useDependencies } from '@/store/hooks';

import { catalogKeys, invalidateListings, STALE_TIME_MS } from './queryKeys';
import { useAutomaticRetry } from './useAutomaticRetry';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useQueryFailure, type CatalogFailure } from './useQueryFailure';
import { useCachedSnapshot } from './useSnapshot';

type LoadedPages = InfiniteData<CatalogPage>;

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

function usePagesQuery(filter: CatalogFilter): UseInfiniteQueryResult<LoadedPages> {
  const { api } = useDependencies();
  const isVisible = useIsScreenVisible();
  const { searchText, collectionId, difficulty, format } = filter;
  const parameters = { q: searchText || undefined, collection: collectionId, difficulty, format };
  return useInfiniteQuery({
    queryKey: catalogKeys.getList(filter),
    queryFn: ({ pageParam, signal }) =>
      api.catalog.listEntries({ ...parameters, page: pageParam }, { signal }),
    initialPageParam: 1,
    getNextPageParam: (lastPage, _pages, lastPageNumber) => (lastPage.next ? lastPageNumber + 1 : null),
    enabled: isVisible,
    staleTime: STALE_TIME_MS,
    // `loadNextPage` does nothing during a refetch, and FlashList calls it again only for a new array.
    structuralSharing: false,
  });
}

function keepFirstPage({ pages, pageParams }: LoadedPages): LoadedPages {
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

/**
 * Lists the entries that match `filter`, which must be memoized: those of the loaded pages,
 * then, until the last page has loaded, the remaining ones of the cached snapshot.
 */
export function useEntryList(filter: CatalogFilter): EntryList {
  const queryClient = useQueryClient();
  const { data: snapshot, isPending: isReadingCache } = useCachedSnapshot();
  const query = usePagesQuery(filter);
  const { data, hasNextPage, isError, isFetching } = query;
  const failure = useQueryFailure(query);
  useAutomaticRetry(isError, retryFailedRequest);

  const entries = useMemo(() => {
    const serverEntries = data?.pages.flatMap((page) => page.results) ?? [];
    const isComplete = data !== undefined && !hasNextPage;
    const cachedEntries = snapshot && !isComplete ? filterEntries(snapshot.entries, filter) : [];
    return deduplicateEntries([...serverEntries, ...cachedEntries]);
  }, [data, filter, hasNextPage, snapshot]);

  function getStatus(): EntryList['status'] {
    if (data || entries.length > 0) return 'ready';
    if (!failure || isReadingCache) return 'loading';
    return snapshot ? 'ready' : 'unavailable';
  }

  function loadNextPage(): void {
    if (hasNextPage && !isFetching && !isError) void query.fetchNextPage();
  }

  function retryFailedRequest(): void {
    if (isFetching) return;
    // `not_found` means that the catalog has shrunk, so the loaded pages are outdated too.
    if (query.isFetchNextPageError && !isApiError(query.error, 'not_found')) void query.fetchNextPage();
    else void query.refetch();
  }

  function retry(): void {
    retryFailedRequest();
    // The snapshot supplies the collections, and its request has probably failed as well.
    void queryClient.invalidateQueries({ queryKey: catalogKeys.snapshotRefresh });
  }

  function refresh(): Promise<void> {
    // A refetch requests every loaded page in sequence, but the user is at the top of the list.
    if (data && !failure) queryClient.setQueryData(catalogKeys.getList(filter), keepFirstPage(data));
    return invalidateListings(queryClient);
  }

  return {
    entries,
    totalCount: data && !failure ? data.pages[0].count : entries.length,
    status: getStatus(),
    failure,
    isFetching,
    hasNextPage,
    loadNextPage,
    retry,
    refresh,
  };
}
