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

export function createCatalogApi(client: HttpClient): CatalogApi {
  return {
    listEntries: (params, options) => client.sendPublic({ ...options, url: '/catalog', params }),
    listCollections: (options) => client.sendPublic({ ...options, url: '/catalog/collections' }),
    getEntry: (id, options) => client.sendPublic({ ...options, url: `/catalog/${encodeURIComponent(id)}` }),
    async downloadFile({ fileUrl, fileSize }, { signal, onProgress } = {}) {
      const buffer = await client.sendPublic<ArrayBuffer>({
        url: fileUrl,
        responseType: 'arraybuffer',
        // A retry must not receive the same damaged body from an HTTP cache.
        headers: { 'Cache-Control': 'no-cache' },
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
