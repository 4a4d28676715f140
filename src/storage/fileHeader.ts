import { strFromU8, strToU8 } from 'fflate';

import { StorageError } from './StorageError';

/** A binary file starts with a four-character signature, a version and its fields, each a little-endian u32. */
export interface FileFormat {
  signature: string;
  version: number;
  fieldCount: number;
}

export function getHeaderSize(format: FileFormat): number {
  return 8 + 4 * format.fieldCount;
}

export function writeHeader(bytes: Uint8Array, format: FileFormat, fields: readonly number[]): void {
  bytes.set(strToU8(format.signature));
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  [format.version, ...fields].forEach((value, index) => view.setUint32(4 + 4 * index, value, true));
}

/** Returns the header's fields. Throws a `StorageError` for another signature or version. */
export function readHeader(bytes: Uint8Array, format: FileFormat): number[] {
  if (bytes.length < getHeaderSize(format) || strFromU8(bytes.subarray(0, 4), true) !== format.signature) {
    throw new StorageError('damaged', `The file has no complete header with signature=${format.signature}`);
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  const version = view.getUint32(4, true);
  if (version !== format.version) {
    const code = version > format.version ? 'newer-version' : 'damaged';
    throw new StorageError(code, `${format.signature} version=${version}; expected ${format.version}`);
  }
  return Array.from({ length: format.fieldCount }, (_, index) => view.getUint32(8 + 4 * index, true));
}
