import { ImageFormat } from '@shopify/react-native-skia';

import type { Project } from '@/domain/records';
import { yieldToEventLoop } from '@/formats';
import type { FileStore } from '@/services';
import { getProjectDirectory } from '@/storage';
import { readProjectSnapshot } from '@/store/projects';
import { selectProject } from '@/store/records';
import type { AppThunk } from '@/store/types';

import { renderImage } from './renderPicture';

const FILE_PREFIX = 'thumbnail-';
/** Incrementing it redraws every thumbnail. */
const DRAWING_VERSION = 2;
/** Encoding cannot be interrupted, and its duration grows with the pixel count. */
const MAX_SIDE = 720;
/**
 * A full-coverage design is as detailed as a photograph, and JPEG encodes it four times as fast. A motif stays
 * lossless, so that its fabric has exactly the color of the view behind it.
 */
const ENCODINGS = {
  full: { suffix: 'full.jpg', format: ImageFormat.JPEG, quality: 95 },
  motif: { suffix: 'motif.png', format: ImageFormat.PNG, quality: 100 },
};
/** Lets a screen transition end first, and skips the cards that only scroll past. */
const RENDER_DELAY_MS = 300;

export interface Thumbnail {
  uri: string;
  /** As `#RRGGBB`. */
  fabricRgb: string;
  isFullCoverage: boolean;
}

/** The end of each file store's queue. Thumbnails are drawn one at a time, so that one chart is in memory. */
const queueTails = new WeakMap<FileStore, Promise<unknown>>();

/** Changes whenever the done mask does: by marking, a sync or a restore. */
export function getThumbnailKey({ doneCount, lastStitchedAt }: Project): string {
  return `${FILE_PREFIX}${DRAWING_VERSION}-${doneCount}-${lastStitchedAt ?? 0}`;
}

/** The file name is `<key>_<fabric color>_<suffix>`, so showing a thumbnail reads no other file. */
async function findThumbnail(files: FileStore, projectId: string, key: string): Promise<Thumbnail | null> {
  const directory = getProjectDirectory(projectId);
  const fileName = (await files.list(directory)).find((name) => name.startsWith(`${key}_`));
  const uri = fileName && (await files.getUri(`${directory}/${fileName}`));
  if (!uri) return null;
  const [, fabricHex, suffix] = fileName.split('_');
  return { uri, fabricRgb: `#${fabricHex}`, isFullCoverage: suffix === ENCODINGS.full.suffix };
}

export async function deleteThumbnails(files: FileStore, projectId: string): Promise<void> {
  const directory = getProjectDirectory(projectId);
  for (const name of await files.list(directory)) {
    if (name.startsWith(FILE_PREFIX)) await files.delete(`${directory}/${name}`);
  }
}

function renderThumbnail(
  projectId: string,
  key: string,
  signal: AbortSignal,
): AppThunk<Promise<Thumbnail | null>> {
  return async (dispatch, getState, { services: { files } }) => {
    const isObsolete = (): boolean => {
      const project = selectProject(getState(), projectId);
      return signal.aborted || !project || getThumbnailKey(project) !== key;
    };
    if (isObsolete()) return null;
    // Another view of the same project may have been earlier in the queue.
    const existingThumbnail = await findThumbnail(files, projectId, key);
    if (existingThumbnail) return existingThumbnail;

    const { chart, doneMask } = await dispatch(readProjectSnapshot(projectId));
    const { image, fabricRgb, isFullCoverage } = await renderImage(chart, doneMask, {
      maxSide: MAX_SIDE,
      signal,
    });
    const { suffix, format, quality } = isFullCoverage ? ENCODINGS.full : ENCODINGS.motif;
    // Encoding takes as long as a slice of drawing, so it gets a task of its own.
    await yieldToEventLoop();
    const bytes = image.encodeToBytes(format, quality);
    image.dispose();
    await deleteThumbnails(files, projectId);
    if (isObsolete()) return null;
    await files.write(`${getProjectDirectory(projectId)}/${key}_${fabricRgb.slice(1)}_${suffix}`, bytes);
    return findThumbnail(files, projectId, key);
  };
}

/**
 * Resolves to the thumbnail for `key`, drawing it if its file does not exist, or to null if it is no longer needed.
 * Rejects if the project's files cannot be read or the thumbnail cannot be written.
 */
export function loadThumbnail(
  projectId: string,
  key: string,
  signal: AbortSignal,
): AppThunk<Promise<Thumbnail | null>> {
  return async (dispatch, _getState, { services: { files } }) => {
    const existingThumbnail = await findThumbnail(files, projectId, key);
    if (existingThumbnail) return existingThumbnail;
    await new Promise((resolve) => setTimeout(resolve, RENDER_DELAY_MS));
    if (signal.aborted) return null;
    const queueTail = queueTails.get(files) ?? Promise.resolve();
    const rendering = queueTail.then(() => dispatch(renderThumbnail(projectId, key, signal)));
    // Small charts render without yielding, so the pause lets a frame through between two of them.
    queueTails.set(files, rendering.then(yieldToEventLoop, yieldToEventLoop));
    return rendering;
  };
}
