import { getBOMEncoding, normalizeEncoding, TextDecoder, TextEncoder } from '@exodus/bytes/encoding.js';

import { processInBatches, type Steps } from '@/domain/pattern';

import { concatenateBytes } from '../concatenateBytes';
import { PatternFileError } from '../patternFileError';

const MAX_DECLARATION_BYTES = 256;
const TRANSCODING_CHUNK_BYTES = 65_536;
const UTF8_BOM_BYTES = 3;
const LESS_THAN = 0x3c;
const SPACE = 0x20;

/** The encodings in which a byte below 0x40 is not always that ASCII character. */
const TRANSCODED_ENCODINGS = ['utf-16le', 'utf-16be', 'iso-2022-jp'];

/** An XML document without a byte order mark, in an encoding whose markup characters are ASCII bytes. */
export interface XmlSource {
  bytes: Uint8Array;
  decode: (start: number, end: number) => string;
}

/** Follows appendix F of the XML specification: the byte order mark, else the declaration, else UTF-8. */
function getEncoding(bytes: Uint8Array): string {
  const bomEncoding = getBOMEncoding(bytes);
  if (bomEncoding) return bomEncoding;
  if (bytes[0] === LESS_THAN && bytes[1] === 0) return 'utf-16le';
  if (bytes[0] === 0 && bytes[1] === LESS_THAN) return 'utf-16be';

  const head = new TextDecoder().decode(bytes.subarray(0, MAX_DECLARATION_BYTES));
  const label = /^\s*<\?xml\s[^>]*?encoding\s*=\s*["']([^"']+)["']/.exec(head)?.[1] ?? 'utf-8';
  const encoding = normalizeEncoding(label);
  if (encoding === null || encoding === 'replacement') {
    throw new PatternFileError('unsupported-version', `encoding=${JSON.stringify(label)} has no decoder`);
  }
  // The declaration was readable as single bytes, so it is wrong if it says UTF-16, as .NET's StringWriter does.
  return encoding.startsWith('utf-16') ? 'utf-8' : encoding;
}

function createSource(bytes: Uint8Array, encoding: string): XmlSource {
  const decoder = new TextDecoder(encoding, { ignoreBOM: true });
  return { bytes, decode: (start, end) => decoder.decode(bytes.subarray(start, end)) };
}

export function* openXmlSource(bytes: Uint8Array): Steps<XmlSource> {
  const encoding = getEncoding(bytes);
  if (!TRANSCODED_ENCODINGS.includes(encoding)) {
    return createSource(getBOMEncoding(bytes) ? bytes.subarray(UTF8_BOM_BYTES) : bytes, encoding);
  }
  const decoder = new TextDecoder(encoding);
  const encoder = new TextEncoder();
  const chunks: Uint8Array[] = [];
  const transcodeRange = (start: number, end: number): void => {
    chunks.push(encoder.encode(decoder.decode(bytes.subarray(start, end), { stream: true })));
  };
  yield* processInBatches(bytes.length, transcodeRange, TRANSCODING_CHUNK_BYTES);
  return createSource(yield* concatenateBytes(chunks), 'utf-8');
}

/** Returns the first byte that is neither whitespace nor a control character. */
export function findFirstContentByte({ bytes }: XmlSource): number | undefined {
  return bytes.find((byte) => byte > SPACE);
}
