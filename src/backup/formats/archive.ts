import { strFromU8, strToU8, unzipSync, Zip, ZipPassThrough } from 'fflate';
import { z } from 'zod';

import { processInBatches, type Steps } from '@/domain/pattern';

import { BackupError, decodeOrThrow } from '../BackupError';
import { decompress, streamGzip } from './gzip';

/** An archive is read into memory whole. */
export const MAX_ARCHIVE_BYTES = 300 * 1024 * 1024;

const COPY_BATCH_BYTES = 65_536;
const ARCHIVE_VERSION = 1;
const MANIFEST_NAME = 'manifest.json';

/** A fixed time makes equal content give equal bytes. */
const ENTRY_TIME = new Date(2020, 0, 1);

export type ArchiveFormat = 'crosslet-backup' | 'crosslet-pattern';

const manifestSchema = z.object({ format: z.string(), version: z.int() });

/**
 * Writes a ZIP file. Its entries are stored gzip files and not deflated entries, because fflate can inflate a ZIP
 * entry only in one blocking call, or by a search for signatures that compressed data can contain by chance.
 */
export class ArchiveWriter {
  private chunks: Uint8Array[] = [];
  private byteCount = 0;
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.byteCount += chunk.length;
    if (this.byteCount > MAX_ARCHIVE_BYTES)
      throw new BackupError('too-large', `The archive exceeds ${MAX_ARCHIVE_BYTES} bytes`);
    this.chunks.push(chunk);
  });

  constructor(format: ArchiveFormat) {
    this.addText(MANIFEST_NAME, JSON.stringify({ format, version: ARCHIVE_VERSION }));
  }

  addText(name: string, text: string): void {
    this.startEntry(name).push(strToU8(text), true);
  }

  *addCompressed(name: string, bytes: Uint8Array): Steps<void> {
    const entry = this.startEntry(`${name}.gz`);
    yield* streamGzip(bytes, (chunk, isFinal) => entry.push(chunk, isFinal));
  }

  /** Copies what `addCompressed` wrote to `source`, without compressing it again. */
  *copyCompressed(name: string, source: ArchiveReader): Steps<void> {
    const bytes = source.getEntry(`${name}.gz`);
    const entry = this.startEntry(`${name}.gz`);
    const pushRange = (start: number, end: number): void =>
      entry.push(bytes.subarray(start, end), end === bytes.length);
    yield* processInBatches(bytes.length, pushRange, COPY_BATCH_BYTES);
  }

  finish(): void {
    this.zip.end();
  }

  /** Returns the output since the previous call. */
  takeChunks(): Uint8Array[] {
    const { chunks } = this;
    this.chunks = [];
    return chunks;
  }

  private startEntry(name: string): ZipPassThrough {
    const entry = new ZipPassThrough(name);
    entry.mtime = ENTRY_TIME;
    this.zip.add(entry);
    return entry;
  }
}

/** Reads the output of `ArchiveWriter`. The constructor and each method throw a `BackupError`. */
export class ArchiveReader {
  private readonly entries: Record<string, Uint8Array>;

  constructor(bytes: Uint8Array, format: ArchiveFormat) {
    if (strFromU8(bytes.subarray(0, 2), true) !== 'PK')
      throw new BackupError('not-a-backup', 'The file has no ZIP signature');
    let byteCount = 0;
    this.entries = decodeOrThrow('the ZIP file', () =>
      unzipSync(bytes, {
        filter({ size, originalSize }) {
          byteCount += Math.max(size, originalSize);
          if (byteCount > MAX_ARCHIVE_BYTES)
            throw new BackupError('too-large', `The entries exceed ${MAX_ARCHIVE_BYTES} bytes`);
          return true;
        },
      }),
    );

    const manifest = this.entries[MANIFEST_NAME]
      ? manifestSchema.safeParse(
          decodeOrThrow(MANIFEST_NAME, (): unknown => JSON.parse(this.readText(MANIFEST_NAME))),
        ).data
      : undefined;
    if (manifest?.format !== format)
      throw new BackupError('not-a-backup', `No manifest with format=${format}`);
    if (manifest.version > ARCHIVE_VERSION) {
      throw new BackupError(
        'newer-version',
        `Archive version=${manifest.version}; expected ${ARCHIVE_VERSION}`,
      );
    }
  }

  readText(name: string): string {
    return strFromU8(this.getEntry(name));
  }

  readCompressed(name: string, maxByteCount: number): Steps<Uint8Array> {
    return decompress(this.getEntry(`${name}.gz`), maxByteCount);
  }

  getEntry(name: string): Uint8Array {
    if (!this.entries[name]) throw new BackupError('damaged', `The archive has no entry with name=${name}`);
    return this.entries[name];
  }
}
