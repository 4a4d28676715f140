import { normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

const SPACE = 0x20;
const MAX_SAMPLE_BYTES = 2048;

export type DecodeText = (field: Uint8Array) => string;

function isAscii(field: Uint8Array): boolean {
  for (let index = 0; index < field.length; index++) if (field[index] >= 0x80) return false;
  return true;
}

/**
 * The file does not declare its encoding, so chardet names one for all of `fields`. ASCII fields are the same in
 * every candidate, and their English would outweigh the few fields that differ, so it does not see them.
 */
export function createTextDecoder(fields: Uint8Array[]): DecodeText {
  const sample = fields.filter((field) => !isAscii(field)).flatMap((field) => [...field, SPACE]);
  const label = sample.length > 0 ? detect(Uint8Array.from(sample.slice(0, MAX_SAMPLE_BYTES))) : null;
  const encoding = normalizeEncoding(label ?? 'utf-8');
  const decoder = new TextDecoder(
    encoding === null || encoding === 'replacement' ? 'windows-1252' : encoding,
  );
  return (field) => decoder.decode(field).trim();
}
