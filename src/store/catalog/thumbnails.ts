/**
 * The thumbnails of the cached snapshot are the app's own files. expo-image's disk cache cannot hold them:
 * on iOS it expires after a week, and both systems may purge it.
 */
import { strToU8 } from 'fflate';

import { isApiError } from '@/api';
import type { Crypto } from '@/services';

import type { AppThunk } from '../types';

const THUMBNAILS_DIRECTORY = 'catalog-thumbnails';
const MAX_THUMBNAIL_BYTES = 500_000;

/** The server changes `thumbUrl` whenever the image changes, so a stored file is never stale. */
async function getThumbnailPath(crypto: Crypto, thumbUrl: string): Promise<string> {
  return `${THUMBNAILS_DIRECTORY}/${await crypto.computeSha256(strToU8(thumbUrl))}`;
}

export function findCachedThumbnailUri(thumbUrl: string): AppThunk<Promise<string | null>> {
  return async (_dispatch, _getState, { services: { crypto, files } }) =>
    files.getUri(await getThumbnailPath(crypto, thumbUrl));
}

export function deleteCachedThumbnail(thumbUrl: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services: { crypto, files } }) =>
    files.delete(await getThumbnailPath(crypto, thumbUrl));
}

/** Stores the missing images of `thumbUrls` and deletes all others. After a rejection, another call resumes. */
export function cacheThumbnails(thumbUrls: readonly string[], signal?: AbortSignal): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { api, services: { crypto, files } }) => {
    const paths = await Promise.all(thumbUrls.map((thumbUrl) => getThumbnailPath(crypto, thumbUrl)));
    const storedPaths = (await files.list(THUMBNAILS_DIRECTORY)).map(
      (name) => `${THUMBNAILS_DIRECTORY}/${name}`,
    );
    for (const path of storedPaths) {
      if (!paths.includes(path)) await files.delete(path);
    }

    for (const [index, path] of paths.entries()) {
      if (storedPaths.includes(path)) continue;
      try {
        const bytes = await api.catalog.downloadThumbnail(thumbUrls[index], { signal });
        if (bytes.length <= MAX_THUMBNAIL_BYTES) await files.write(path, bytes);
      } catch (error) {
        // These codes concern one image, which must not block the others.
        if (!isApiError(error, 'not_found', 'server_error', 'timeout')) throw error;
      }
    }
  };
}
