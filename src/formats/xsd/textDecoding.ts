import { normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';

const SPACE = 0x20;
const MAX_SAMPLE_BYTES = 1024;
/** chardet gives this confidence to every multi-byte encoding when the text is too short to tell. */
const UNDECIDED_CONFIDENCE = 10;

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
  const matches = sample.length > 0 ? analyse(Uint8Array.from(sample.slice(0, MAX_SAMPLE_BYTES))) : [];
  const encoding = normalizeEncoding(
    matches.find(({ confidence }) => confidence > UNDECIDED_CONFIDENCE)?.name ?? '',
  );
  const decoder = new TextDecoder(
    encoding === null || encoding === 'replacement' ? 'windows-1252' : encoding,
  );
  return (field) => decoder.decode(field).trim();
}
