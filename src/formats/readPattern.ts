import { MAX_FILE_BYTES } from '@/constants/limits';
import { scaleProgress, type Steps } from '@/domain/pattern';
import { PATTERN_FORMATS, type PatternFormat } from '@/domain/records';

import type { ImportedPattern, PatternContent } from './importedPattern';
import { readOxs } from './oxs/readOxs';
import { PatternFileError, type PatternFileErrorCode } from './patternFileError';
import { runInSlices, type TaskOptions } from './runInSlices';
import { findFirstContentByte, openXmlSource } from './xml/xmlSource';
import { XSD_SIGNATURE } from './xsd/byteReader';
import { readXsd } from './xsd/readXsd';

export interface PatternFile {
  fileName: string;
  bytes: Uint8Array;
}

const PDF_SIGNATURE = '%PDF-';

/** The codes that say the content is neither OXS nor XSD. */
const FOREIGN_CONTENT_CODES: PatternFileErrorCode[] = [
  'empty',
  'pdf',
  'xml-schema',
  'other-xml',
  'unsupported-version',
  'unknown-format',
];

function getExtension(fileName: string): PatternFormat {
  const name = fileName.trim().toLowerCase();
  const extension = PATTERN_FORMATS.find((format) => name.endsWith(`.${format}`));
  if (extension) return extension;
  throw new PatternFileError(
    name.endsWith('.pdf') ? 'pdf' : 'unsupported-extension',
    `The extension of fileName=${JSON.stringify(fileName)} is not one of ${PATTERN_FORMATS.join(', ')}`,
  );
}

/** Throws a `PatternFileError` for a file that can be refused without reading it. */
export function checkPatternFile({
  fileName,
  byteCount = 0,
}: {
  fileName: string;
  byteCount?: number;
}): void {
  getExtension(fileName);
  if (byteCount > MAX_FILE_BYTES) {
    throw new PatternFileError('file-too-large', `byteCount=${byteCount}; the maximum is ${MAX_FILE_BYTES}`);
  }
}

function withFormat(format: PatternFormat, content: PatternContent): ImportedPattern {
  return { format, ...content };
}

/** The content selects the reader, whatever the extension. */
function* readContent(bytes: Uint8Array): Steps<ImportedPattern> {
  const signature = bytes[0] | (bytes[1] << 8);
  if (signature === XSD_SIGNATURE) return withFormat('xsd', yield* readXsd(bytes));
  if (String.fromCharCode(...bytes.subarray(0, PDF_SIGNATURE.length)) === PDF_SIGNATURE) {
    throw new PatternFileError('pdf', 'The content is a PDF document');
  }

  const source = yield* scaleProgress(openXmlSource(bytes), 0, 0.1);
  const firstByte = findFirstContentByte(source);
  if (firstByte === undefined) throw new PatternFileError('empty', 'The file has no content');
  if (String.fromCharCode(firstByte) === '<') return withFormat('oxs', yield* readOxs(source));
  throw new PatternFileError(
    'unknown-format',
    `signature=0x${signature.toString(16)} is neither XML nor XSD`,
  );
}

/** Reads a pattern without blocking the event loop. Rejects with a `PatternFileError`, or an abort error. */
export async function readPattern(file: PatternFile, options: TaskOptions = {}): Promise<ImportedPattern> {
  checkPatternFile({ fileName: file.fileName, byteCount: file.bytes.length });
  const steps = readContent(file.bytes);
  if (getExtension(file.fileName) !== 'cstx') return runInSlices(steps, options);
  try {
    return { ...(await runInSlices(steps, options)), format: 'cstx' };
  } catch (error) {
    const isForeign = error instanceof PatternFileError && FOREIGN_CONTENT_CODES.includes(error.code);
    throw isForeign ? new PatternFileError('encrypted-cstx', error.message) : error;
  }
}
