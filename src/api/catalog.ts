import { TRANSFER_TIMEOUT_MS, type HttpClient } from './HttpClient';
import type { QueryOf, RequestOptions, Schemas } from './types';

export type CatalogCollection = Schemas['CatalogCollection'];
export type CatalogEntry = Schemas['CatalogEntry'];
export type CatalogEntryDetail = Schemas['CatalogEntryDetail'];
export type CatalogPage = Schemas['CatalogPage'];
export type CatalogQuery = QueryOf<'listCatalogEntries'>;

export interface DownloadOptions extends RequestOptions {
  /** Receives the downloaded fraction, from 0 to 1. */
  onProgress?(fraction: number): void;
}

export interface CatalogApi {
  listEntries(query: CatalogQuery, options?: RequestOptions): Promise<CatalogPage>;
  listCollections(options?: RequestOptions): Promise<CatalogCollection[]>;
  getEntry(id: string, options?: RequestOptions): Promise<CatalogEntryDetail>;
  downloadFile(
    entry: Pick<CatalogEntry, 'id' | 'fileUrl' | 'fileSize'>,
    options?: DownloadOptions,
  ): Promise<Uint8Array>;
  downloadThumbnail(thumbUrl: string, options?: RequestOptions): Promise<Uint8Array>;
}

/**
 * Android and iOS keep an HTTP cache below XMLHttpRequest. It would answer a refresh with the previous listing,
 * and a retried download with the same damaged body.
 */
const NO_CACHE_HEADERS = { 'Cache-Control': 'no-cache' };

/** No request carries the token, because `fileUrl` and `thumbUrl` may name any origin. */
export function createCatalogApi(client: Pick<HttpClient, 'sendPublic'>): CatalogApi {
  function fetchJson<Body>(url: string, options?: RequestOptions, params?: CatalogQuery): Promise<Body> {
    return client.sendPublic({ ...options, url, params, headers: NO_CACHE_HEADERS });
  }

  return {
    listEntries: (query, options) => fetchJson('/catalog', options, query),
    listCollections: (options) => fetchJson('/catalog/collections', options),
    getEntry: (id, options) => fetchJson(`/catalog/${encodeURIComponent(id)}`, options),
    async downloadFile({ fileUrl, fileSize }, { signal, onProgress } = {}) {
      const buffer = await client.sendPublic<ArrayBuffer>({
        url: fileUrl,
        responseType: 'arraybuffer',
        headers: NO_CACHE_HEADERS,
        timeout: TRANSFER_TIMEOUT_MS,
        signal,
        onDownloadProgress: ({ loaded }) => onProgress?.(Math.min(loaded / fileSize, 1)),
      });
      return new Uint8Array(buffer);
    },
    async downloadThumbnail(url, options) {
      return new Uint8Array(
        await client.sendPublic<ArrayBuffer>({ ...options, url, responseType: 'arraybuffer' }),
      );
    },
  };
}
