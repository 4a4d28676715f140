import { skipToken, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { CatalogSnapshot } from '@/domain/catalog';
import { cacheThumbnails, readCachedSnapshot, refreshSnapshot } from '@/store/catalog';
import { useAppDispatch } from '@/store/hooks';

import { catalogKeys, STALE_TIME_MS } from './queryKeys';
import { useAutomaticRetry } from './useAutomaticRetry';
import { useIsScreenVisible } from './useIsScreenVisible';

/** The data is null until the catalog has loaded once on this device. */
export function useCachedSnapshot(): UseQueryResult<CatalogSnapshot | null> {
  const dispatch = useAppDispatch();
  return useQuery({
    queryKey: catalogKeys.cachedSnapshot,
    queryFn: () => dispatch(readCachedSnapshot()),
    staleTime: Infinity,
  });
}

/** Keeps the cached snapshot and its thumbnails current, however far the user scrolls. */
export function useSnapshotRefresh(): void {
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const isVisible = useIsScreenVisible();
  const { isPending: isReadingCache } = useCachedSnapshot();
  const query = useQuery({
    queryKey: catalogKeys.snapshotRefresh,
    async queryFn({ signal }) {
      const snapshot = await dispatch(refreshSnapshot(signal));
      queryClient.setQueryData(catalogKeys.cachedSnapshot, snapshot);
      return snapshot;
    },
    // A read that finished after the refresh would replace the new snapshot with the old one.
    enabled: isVisible && !isReadingCache,
    staleTime: STALE_TIME_MS,
  });
  useAutomaticRetry(query.isError, query.refetch);
  useThumbnailCaching(query.data, query.dataUpdatedAt);
}

/** Runs once for each `refreshedAt`, and aborts the previous run. */
function useThumbnailCaching(snapshot: CatalogSnapshot | undefined, refreshedAt: number): void {
  const dispatch = useAppDispatch();
  const thumbUrls = snapshot?.entries.map((entry) => entry.thumbUrl);
  const query = useQuery({
    queryKey: catalogKeys.getThumbnailCaching(refreshedAt),
    // react-query rejects undefined as data.
    queryFn: thumbUrls
      ? ({ signal }) => dispatch(cacheThumbnails(thumbUrls, signal)).then(() => null)
      : skipToken,
    staleTime: Infinity,
  });
  useAutomaticRetry(query.isError, query.refetch);
}
