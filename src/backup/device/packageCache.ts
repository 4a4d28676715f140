import type { Pattern } from '@/domain/records';
import { runInSlices, type TaskOptions } from '@/formats';
import { getPatternDirectory } from '@/storage';

import type { BackupContext } from '../context';
import { findPatternFiles } from './deviceFiles';
import { packPattern } from '../formats/patternPackage';

/** A cached package is named by this prefix and its SHA-256, which exposes a partial or damaged file. */
const FILE_PREFIX = 'package-';

async function findCachedPackage(
  { services: { crypto, files } }: BackupContext,
  patternId: string,
): Promise<Uint8Array | null> {
  const directory = getPatternDirectory(patternId);
  for (const name of (await files.list(directory)).filter((name) => name.startsWith(FILE_PREFIX))) {
    const bytes = await files.read(`${directory}/${name}`);
    if (bytes && name === FILE_PREFIX + (await crypto.computeSha256(bytes))) return bytes;
  }
  return null;
}

/** A failure leaves no partial file and is otherwise ignored, because the package can be built again. */
export async function cachePackage(
  { services: { crypto, files } }: BackupContext,
  patternId: string,
  bytes: Uint8Array,
): Promise<void> {
  const path = `${getPatternDirectory(patternId)}/${FILE_PREFIX}${await crypto.computeSha256(bytes)}`;
  await files.write(path, bytes).catch(() => files.delete(path).catch(() => undefined));
}

/**
 * Resolves to the package of `pattern`, or to null if its files are missing or damaged. Compressing a large pattern
 * takes many seconds on a phone, so the result is kept for the retry of an upload and for every export.
 */
export async function loadPackage(
  context: BackupContext,
  pattern: Pattern,
  options: TaskOptions,
): Promise<Uint8Array | null> {
  const cachedBytes = await findCachedPackage(context, pattern.id);
  if (cachedBytes) return cachedBytes;
  const files = await findPatternFiles(context.storage, pattern);
  if (!files) return null;
  const bytes = await runInSlices(packPattern(pattern, files), options);
  if (context.local.getRecords().patterns[pattern.id]) await cachePackage(context, pattern.id, bytes);
  return bytes;
}
