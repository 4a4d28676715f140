import { z } from 'zod';

import {
  catalogSnapshotSchema,
  deduplicateEntries,
  entryDetailSchema,
  limitJsonLength,
  type CatalogEntry,
  type CatalogEntryDetail,
  type CatalogSnapshot,
} from '@/domain/catalog';

import type { AppThunk } from '../types';

const SNAPSHOT_KEY = 'catalog/snapshot';
const DETAILS_KEY = 'catalog/details';

export const MAX_CACHED_PAGE_COUNT = 5;

/** Per list. Catalog text has no length limit, and Android cannot read an AsyncStorage value above 2 MB. */
const MAX_JSON_LENGTH = 250_000;

const detailsSchema = z.array(entryDetailSchema);

export function readCachedSnapshot(): AppThunk<Promise<CatalogSnapshot | null>> {
  return (_dispatch, _getState, { storage }) => storage.values.read(SNAPSHOT_KEY, catalogSnapshotSchema);
}

/** Replaces the cached snapshot with the server's. If any request fails, the previous snapshot stays. */
export function refreshSnapshot(signal?: AbortSignal): AppThunk<Promise<CatalogSnapshot>> {
  return async (_dispatch, _getState, { api, storage }) => {
    const collections = await api.catalog.listCollections({ signal });
    const entries: CatalogEntry[] = [];
    for (let page = 1; page <= MAX_CACHED_PAGE_COUNT; page++) {
      const { results, next } = await api.catalog.listEntries({ page }, { signal });
      entries.push(...results);
      if (!next) break;
    }
    const snapshot = {
      collections: limitJsonLength(collections, MAX_JSON_LENGTH),
      entries: limitJsonLength(deduplicateEntries(entries), MAX_JSON_LENGTH),
    };
    void storage.values.write(SNAPSHOT_KEY, snapshot);
    return snapshot;
  };
}

export function readCachedDetail(entryId: string): AppThunk<Promise<CatalogEntryDetail | null>> {
  return async (_dispatch, _getState, { storage }) => {
    const details = await storage.values.read(DETAILS_KEY, detailsSchema);
    return details?.find(({ id }) => id === entryId) ?? null;
  };
}

/** Fetches a detail and caches it, evicting the least recently fetched ones. */
export function fetchDetail(entryId: string, signal?: AbortSignal): AppThunk<Promise<CatalogEntryDetail>> {
  return async (_dispatch, _getState, { api, storage }) => {
    const detail = await api.catalog.getEntry(entryId, { signal });
    const cachedDetails = (await storage.values.read(DETAILS_KEY, detailsSchema)) ?? [];
    const details = [detail, ...cachedDetails.filter(({ id }) => id !== entryId)];
    void storage.values.write(DETAILS_KEY, limitJsonLength(details, MAX_JSON_LENGTH));
    return detail;
  };
}
