import { MAX_FILE_BYTES } from '@/constants/limits';
import { scaleProgress, type Steps } from '@/domain/pattern';
import type { Pattern } from '@/domain/records';
import { concatenateBytes } from '@/formats';
import type { PatternFiles } from '@/storage';

import { ArchiveReader, ArchiveWriter } from './archive';

/** The share of the work that the source file takes, for a large pattern. */
const SOURCE_FRACTION = 0.8;

function getEntryNames({ id, format }: Pattern): Record<keyof PatternFiles, string> {
  return { source: `patterns/${id}/source.${format}`, chart: `patterns/${id}/chart` };
}

export function* readPatternEntries(archive: ArchiveReader, pattern: Pattern): Steps<PatternFiles> {
  const names = getEntryNames(pattern);
  return {
    source: yield* scaleProgress(archive.readCompressed(names.source, MAX_FILE_BYTES), 0, SOURCE_FRACTION),
    chart: yield* scaleProgress(archive.readCompressed(names.chart, MAX_FILE_BYTES), SOURCE_FRACTION, 1),
  };
}

/**
 * Returns the package of `pattern`: the one file that the server keeps for it. The chart is stored beside its source,
 * so that a restore never depends on how a later reader orders stitches.
 */
export function* packPattern(pattern: Pattern, files: PatternFiles): Steps<Uint8Array> {
  const archive = new ArchiveWriter('crosslet-pattern');
  const names = getEntryNames(pattern);
  yield* scaleProgress(archive.addCompressed(names.source, files.source), 0, SOURCE_FRACTION);
  yield* scaleProgress(archive.addCompressed(names.chart, files.chart), SOURCE_FRACTION, 1);
  archive.finish();
  return yield* concatenateBytes(archive.takeChunks());
}

export function unpackPattern(pattern: Pattern, bytes: Uint8Array): Steps<PatternFiles> {
  return readPatternEntries(new ArchiveReader(bytes, 'crosslet-pattern'), pattern);
}

/** Copies the entries of `pattern` between a package and an export, without compressing them again. */
export function* copyPatternEntries(
  pattern: Pattern,
  source: ArchiveReader,
  target: ArchiveWriter,
): Steps<void> {
  for (const name of Object.values(getEntryNames(pattern))) yield* target.copyCompressed(name, source);
}

/** Returns the package of `pattern`, whose entries are in the export `source`. */
export function* extractPackage(pattern: Pattern, source: ArchiveReader): Steps<Uint8Array> {
  const archive = new ArchiveWriter('crosslet-pattern');
  yield* copyPatternEntries(pattern, source, archive);
  archive.finish();
  return yield* concatenateBytes(archive.takeChunks());
}
