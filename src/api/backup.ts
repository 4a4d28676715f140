import { TRANSFER_TIMEOUT_MS, type HttpClient } from './HttpClient';
import type { QueryOf, RequestOptions, Schemas } from './types';

export type BackupRecords = Schemas['BackupRecords'];
export type BackupRevision = Schemas['BackupRevision'];

const RECORDS_TIMEOUT_MS = 60_000;

export interface BackupApi {
  /** Resolves to null if `query.since` is still the latest revision. */
  getRecords(query: QueryOf<'getBackupRecords'>, options?: RequestOptions): Promise<BackupRecords | null>;
  putRecords(
    request: Schemas['PutRecordsRequest'],
    options?: RequestOptions,
  ): Promise<Schemas['PutRecordsResult']>;
  /** Newest first. */
  listRevisions(): Promise<BackupRevision[]>;
  getFile(patternId: string, options?: RequestOptions): Promise<Uint8Array>;
  putFile(patternId: string, bytes: Uint8Array, sha256: string, options?: RequestOptions): Promise<void>;
}

export function createBackupApi(client: HttpClient): BackupApi {
  const recordsConfig = { url: '/backup/records', timeout: RECORDS_TIMEOUT_MS };
  return {
    getRecords: (params, options) => client.sendAuthorized({ ...recordsConfig, ...options, params }),
    putRecords: (data, options) =>
      client.sendAuthorized({ ...recordsConfig, ...options, method: 'PUT', data }),
    listRevisions: () => client.sendAuthorized({ url: '/backup/revisions' }),
    async getFile(patternId, options) {
      const buffer = await client.sendAuthorized<ArrayBuffer>({
        ...options,
        url: `/backup/files/${patternId}`,
        responseType: 'arraybuffer',
        timeout: TRANSFER_TIMEOUT_MS,
      });
      return new Uint8Array(buffer);
    },
    async putFile(patternId, bytes, sha256, options) {
      await client.sendAuthorized({
        ...options,
        method: 'PUT',
        url: `/backup/files/${patternId}`,
        // axios sends the whole buffer of a view, so the view is copied to a buffer of its own.
        data: new Uint8Array(bytes).buffer,
        headers: { 'Content-Type': 'application/octet-stream', 'X-Checksum-SHA256': sha256 },
        timeout: TRANSFER_TIMEOUT_MS,
      });
    },
  };
}
