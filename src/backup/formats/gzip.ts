import { Gunzip, Gzip } from 'fflate';

import { processInBatches, type Steps } from '@/domain/pattern';
import { concatenateBytes } from '@/formats';

import { BackupError, decodeOrThrow } from '../BackupError';

/** Each size keeps a step within about two frames without a JIT compiler. */
const COMPRESSION_BATCH_BYTES = 16_384;
const DECOMPRESSION_BATCH_BYTES = 4096;

/** Passes the compressed form of `bytes` to `onChunk`. Equal input gives equal output. */
export function* streamGzip(
  bytes: Uint8Array,
  onChunk: (chunk: Uint8Array, isFinal: boolean) => void,
): Steps<void> {
  const gzip = new Gzip({ level: 1, mtime: 0 }, onChunk);
  const pushRange = (start: number, end: number): void => {
    gzip.push(bytes.subarray(start, end));
    // Until its first flush, fflate collects 96 KiB and then compresses them in one long call.
    if (start === 0) gzip.flush();
  };
  yield* processInBatches(bytes.length, pushRange, COMPRESSION_BATCH_BYTES);
  gzip.push(new Uint8Array(0), true);
}

export function* compress(bytes: Uint8Array): Steps<Uint8Array> {
  const chunks: Uint8Array[] = [];
  yield* streamGzip(bytes, (chunk) => chunks.push(chunk));
  return yield* concatenateBytes(chunks);
}

/** Throws a `BackupError` for invalid data, and as soon as the output exceeds `maxByteCount`. */
export function* decompress(bytes: Uint8Array, maxByteCount: number): Steps<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  const gunzip = new Gunzip((chunk) => {
    byteCount += chunk.length;
    if (byteCount > maxByteCount)
      throw new BackupError('damaged', `gzip output exceeds maxByteCount=${maxByteCount}`);
    chunks.push(chunk);
  });
  const pushRange = (start: number, end: number): void =>
    decodeOrThrow('gzip data', () => gunzip.push(bytes.subarray(start, end), end === bytes.length));
  yield* processInBatches(bytes.length, pushRange, DECOMPRESSION_BATCH_BYTES);
  return yield* concatenateBytes(chunks);
}
