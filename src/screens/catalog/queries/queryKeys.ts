import type { CatalogFilter } from '@/domain/catalog';

export const STALE_TIME_MS = 60 * 60 * 1000;

export const catalogKeys = {
  cachedSnapshot: ['catalog', 'cached-snapshot'],
  snapshotRefresh: ['catalog', 'snapshot-refresh'],
  lists: ['catalog', 'list'],
  getList: (filter: CatalogFilter) => [...catalogKeys.lists, filter],
  getDetail: (entryId: string) => ['catalog', 'detail', entryId],
  getCachedDetail: (entryId: string) => ['catalog', 'cached-detail', entryId],
  getCachedThumbnail: (thumbUrl: string) => ['catalog', 'cached-thumbnail', thumbUrl],
};
