import { useQuery, useQueryClient, type InfiniteData, type QueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import type { CatalogPage } from '@/api';
import type { CatalogEntry, CatalogSnapshot, CatalogThread } from '@/domain/catalog';
import { fetchDetail, readCachedDetail } from '@/store/catalog';
import { useAppDispatch } from '@/store/hooks';

import { catalogKeys, invalidateListings } from './queryKeys';
import { useAutomaticRetry } from './useAutomaticRetry';
import { useQueryFailure, type CatalogFailure } from './useQueryFailure';

interface EntryDetail {
  /** Until the server replies, the entry as it was listed or cached. */
  entry: CatalogEntry | undefined;
  threads: CatalogThread[] | undefined;
  failure: CatalogFailure | null;
  isFetching: boolean;
  retry(): void;
}

function findListedEntry(queryClient: QueryClient, entryId: string): CatalogEntry | undefined {
  const serverEntries = queryClient
    .getQueriesData<InfiniteData<CatalogPage>>({ queryKey: catalogKeys.lists })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.results);
  const cachedEntries = queryClient.getQueryData<CatalogSnapshot>(catalogKeys.cachedSnapshot)?.entries ?? [];
  return [...serverEntries, ...cachedEntries].find(({ id }) => id === entryId);
}

export function useEntryDetail(entryId: string): EntryDetail {
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const listedEntry = useMemo(() => findListedEntry(queryClient, entryId), [entryId, queryClient]);
  const { data: cachedDetail } = useQuery({
    queryKey: catalogKeys.getCachedDetail(entryId),
    queryFn: () => dispatch(readCachedDetail(entryId)),
  });
  const query = useQuery({
    queryKey: catalogKeys.getDetail(entryId),
    queryFn: ({ signal }) => dispatch(fetchDetail(entryId, signal)),
  });
  const failure = useQueryFailure(query);
  const retry = (): void => void query.refetch();
  useAutomaticRetry(query.isError, retry);

  useEffect(() => {
    if (failure === 'not-found') void invalidateListings(queryClient);
  }, [failure, queryClient]);

  const entry = query.data ?? listedEntry ?? cachedDetail ?? undefined;
  // The cached threads belong to one version of the file.
  const cachedThreads = cachedDetail?.fileSha256 === entry?.fileSha256 ? cachedDetail?.threads : undefined;
  return {
    entry,
    threads: query.data?.threads ?? cachedThreads,
    failure,
    isFetching: query.isFetching,
    retry,
  };
}
