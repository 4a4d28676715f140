import type { QueryClient } from '@tanstack/react-query';

import type { CatalogFilter } from '@/domain/catalog';

export const STALE_TIME_MS = 60 * 60 * 1000;

export const catalogKeys = {
  cachedSnapshot: ['catalog', 'cached-snapshot'],
  snapshotRefresh: ['catalog', 'snapshot-refresh'],
  getThumbnailCaching: (refreshedAt: number) => ['catalog', 'thumbnail-caching', refreshedAt],
  lists: ['catalog', 'list'],
  getList: (filter: CatalogFilter) => [...catalogKeys.lists, filter],
  getDetail: (entryId: string) => ['catalog', 'detail', entryId],
  getCachedDetail: (entryId: string) => ['catalog', 'cached-detail', entryId],
  getCachedThumbnail: (thumbUrl: string) => ['catalog', 'cached-thumbnail', thumbUrl],
};

/** Refetches the snapshot and each list, now or when its screen is next visible. Resolves once the visible list has. */
export function invalidateListings(queryClient: QueryClient): Promise<void> {
  void queryClient.invalidateQueries({ queryKey: catalogKeys.snapshotRefresh });
  return queryClient.invalidateQueries({ queryKey: catalogKeys.lists });
}
