import type { DownloadOptions } from '@/api';
import type { CatalogEntry } from '@/domain/catalog';
import { toFileName } from '@/domain/text';
import type { ExternalFile } from '@/services';

import type { AppThunk } from '../types';

/** The downloaded bytes differ from the size or checksum of their entry. */
export class DownloadMismatchError extends Error {
  override name = 'DownloadMismatchError';
}

/** Resolves to the verified file of `entry`. Rejects with an `ApiError` or a `DownloadMismatchError`. */
export function downloadEntryFile(
  entry: CatalogEntry,
  options: DownloadOptions,
): AppThunk<Promise<ExternalFile>> {
  return async (_dispatch, _getState, { api, services }) => {
    const bytes = await api.catalog.downloadFile(entry, options);
    if (bytes.length !== entry.fileSize) {
      throw new DownloadMismatchError(
        `id=${entry.id}: received ${bytes.length} bytes, fileSize=${entry.fileSize}`,
      );
    }
    const sha256 = await services.crypto.computeSha256(bytes);
    if (sha256 !== entry.fileSha256) {
      throw new DownloadMismatchError(
        `id=${entry.id}: received sha256=${sha256}, fileSha256=${entry.fileSha256}`,
      );
    }
    return {
      name: toFileName(entry.title, entry.format),
      size: bytes.length,
      readBytes: () => Promise.resolve(bytes),
      release: () => Promise.resolve(),
    };
  };
}
