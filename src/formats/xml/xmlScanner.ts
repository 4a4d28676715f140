import { PatternFileError } from '../patternFileError';
import {
  END_OF_NAME,
  FIRST_NAME_ID,
  NAMESPACE_DECLARATION,
  START_STATE,
  UNKNOWN_NAME,
  type NameTable,
} from './nameTable';
import type { XmlSource } from './xmlSource';
import { parseXmlNumber, unescapeXml } from './xmlText';

const SPACE = 0x20;
const EXCLAMATION_MARK = 0x21;
const DOUBLE_QUOTE = 0x22;
const SINGLE_QUOTE = 0x27;
const COMMA = 0x2c;
const PERIOD = 0x2e;
const SLASH = 0x2f;
const DIGIT_ZERO = 0x30;
const DIGIT_NINE = 0x39;
const COLON = 0x3a;
const LESS_THAN = 0x3c;
const EQUALS = 0x3d;
const GREATER_THAN = 0x3e;
const QUESTION_MARK = 0x3f;

const MAX_DEPTH = 256;
/** Attribute ids are bit positions in a 31-bit mask. */
const ATTRIBUTE_ID_COUNT = 31;
const MAX_CACHED_KEYWORDS = 16;
const MAX_EXACT_DIGITS = 15;

/** The attributes of one element, by the ids of a `NameTable`. */
export interface ElementAttributes {
  /** An empty value counts as missing. */
  hasAttribute(id: number): boolean;
  /** Returns NaN when the attribute is missing or not a number. */
  getNumber(id: number): number;
  /** Returns the trimmed, lower-case value, or '' when the attribute is missing. */
  getKeyword(id: number): string;
}

/**
 * A pull scanner that checks well-formedness and reads attributes straight from the bytes, without allocating per
 * element. It exists because a chart has up to millions of stitch elements. The fields describe the current tag.
 */
export class XmlScanner implements ElementAttributes {
  /** The offset after the current tag. */
  offset = 0;
  tagStart = 0;
  elementId = UNKNOWN_NAME;
  /** 0 for the root element. */
  depth = 0;

  private readonly bytes: Uint8Array;
  private hasRoot = false;
  /** The offset of each open element's name. */
  private readonly openNameStarts: number[] = [];
  private attributeMask = 0;
  private readonly valueStarts = new Uint32Array(ATTRIBUTE_ID_COUNT);
  private readonly valueEnds = new Uint32Array(ATTRIBUTE_ID_COUNT);
  /** The value of each attribute that consists of digits only, otherwise -1. */
  private readonly integers = new Float64Array(ATTRIBUTE_ID_COUNT);
  private readonly keywords: { start: number; length: number; text: string }[] = [];

  constructor(
    private readonly source: XmlSource,
    private readonly elementNames: NameTable,
    private readonly attributeNames: NameTable,
  ) {
    this.bytes = source.bytes;
  }

  /** Advances to the next start tag or empty-element tag. Returns false at the end of the document. */
  readStartTag(): boolean {
    const { bytes, openNameStarts } = this;
    for (;;) {
      let offset = this.offset;
      while (bytes[offset] <= SPACE) offset++;
      if (bytes[offset] !== LESS_THAN) {
        if (openNameStarts.length === 0) {
          if (offset === bytes.length && this.hasRoot) return false;
          this.fail(offset, 'Text outside the root element');
        }
        offset = bytes.indexOf(LESS_THAN, offset);
        if (offset < 0) this.fail(bytes.length, 'Unclosed element');
      }
      this.tagStart = offset;
      const marker = bytes[offset + 1];
      if (marker === SLASH) this.readEndTag(offset + 2);
      else if (marker === QUESTION_MARK) this.skipPast('?>', offset + 2);
      else if (marker === EXCLAMATION_MARK) this.skipDeclaration(offset);
      else {
        this.readElement(offset + 1);
        return true;
      }
    }
  }

  /** Continues at `offset`, which follows the end of the current element or of a later sibling. */
  skipSiblings(offset: number): void {
    this.openNameStarts.length = this.depth;
    this.offset = offset;
  }

  /** Namespace declarations do not count. */
  hasAttributes(): boolean {
    return (this.attributeMask & ~(1 << NAMESPACE_DECLARATION)) !== 0;
  }

  hasAttribute(id: number): boolean {
    return (this.attributeMask & (1 << id)) !== 0 && this.valueEnds[id] > this.valueStarts[id];
  }

  getNumber(id: number): number {
    if ((this.attributeMask & (1 << id)) === 0) return NaN;
    const integer = this.integers[id];
    return integer >= 0 ? integer : this.readDecimal(this.valueStarts[id], this.valueEnds[id]);
  }

  getKeyword(id: number): string {
    if ((this.attributeMask & (1 << id)) === 0) return '';
    const { keywords } = this;
    const start = this.valueStarts[id];
    const length = this.valueEnds[id] - start;
    for (let index = 0; index < keywords.length; index++) {
      const keyword = keywords[index];
      if (keyword.length === length && this.areRangesEqual(keyword.start, start, length)) return keyword.text;
    }
    const text = this.getText(id).toLowerCase();
    if (keywords.unshift({ start, length, text }) > MAX_CACHED_KEYWORDS) keywords.pop();
    return text;
  }

  /** Returns the trimmed value, or '' when the attribute is missing. */
  getText(id: number): string {
    if (!this.hasAttribute(id)) return '';
    return unescapeXml(this.source.decode(this.valueStarts[id], this.valueEnds[id])).trim();
  }

  /** Returns the current tag as an empty-element tag. */
  getTagText(): string {
    const hasSlash = this.bytes[this.offset - 2] === SLASH;
    return `${this.source.decode(this.tagStart, this.offset - (hasSlash ? 2 : 1))}/>`;
  }

  private readElement(nameStart: number): void {
    const { bytes, openNameStarts, valueStarts, valueEnds, integers } = this;
    let { transitions } = this.elementNames;
    let offset = nameStart;
    let state = START_STATE;
    // Past the end of `bytes` a lookup gives undefined, which fails the comparison and ends each loop.
    for (let next; (next = transitions[state + bytes[offset]]) > END_OF_NAME; offset++) state = next;
    if (offset === nameStart) this.fail(offset, 'Missing element name');
    this.elementId = this.elementNames.ids[state >> 8];
    this.depth = openNameStarts.length;
    if (this.depth === 0) {
      if (this.hasRoot) this.fail(nameStart, 'Second root element');
      this.hasRoot = true;
    }

    const { ids } = this.attributeNames;
    transitions = this.attributeNames.transitions;
    let attributeMask = 0;
    let byte: number;
    for (;;) {
      while ((byte = bytes[offset]) <= SPACE) offset++;
      if (byte === SLASH || byte === GREATER_THAN) break;

      const attributeStart = offset;
      state = START_STATE;
      for (let next; (next = transitions[state + bytes[offset]]) > END_OF_NAME; offset++) state = next;
      while ((byte = bytes[offset]) <= SPACE) offset++;
      if (byte !== EQUALS || offset === attributeStart) this.fail(offset, 'Malformed attribute');
      let id = ids[state >> 8];
      if (attributeMask & (1 << id) && id >= FIRST_NAME_ID)
        id = this.resolveRepeatedName(id, attributeStart, offset);
      let quote: number;
      while ((quote = bytes[++offset]) <= SPACE);
      if (quote !== DOUBLE_QUOTE && quote !== SINGLE_QUOTE) this.fail(offset, 'Unquoted attribute value');

      const valueStart = ++offset;
      let integer = 0;
      while ((byte = bytes[offset]) >= DIGIT_ZERO && byte <= DIGIT_NINE) {
        integer = integer * 10 + byte - DIGIT_ZERO;
        offset++;
      }
      if (byte !== quote || offset === valueStart) {
        integer = -1;
        offset = this.findValueEnd(offset, quote);
      }
      attributeMask |= 1 << id;
      integers[id] = integer;
      valueStarts[id] = valueStart;
      valueEnds[id] = offset++;
    }

    if (byte === GREATER_THAN) {
      if (openNameStarts.push(nameStart) > MAX_DEPTH) this.fail(nameStart, `Depth above ${MAX_DEPTH}`);
    } else if (bytes[++offset] !== GREATER_THAN) this.fail(offset, 'Malformed empty-element tag');
    this.attributeMask = attributeMask;
    this.offset = offset + 1;
  }

  private findValueEnd(start: number, quote: number): number {
    const { bytes } = this;
    let offset = start;
    for (let byte; (byte = bytes[offset]) !== quote; offset++) {
      if (byte === LESS_THAN || byte === undefined) this.fail(offset, 'Unclosed attribute value');
    }
    return offset;
  }

  /** Two attributes can share a local name only through a prefix. The one without a prefix wins. */
  private resolveRepeatedName(id: number, nameStart: number, nameEnd: number): number {
    if (this.bytes.subarray(nameStart, nameEnd).includes(COLON)) return UNKNOWN_NAME;
    if (!this.bytes.subarray(this.tagStart, nameStart).includes(COLON))
      this.fail(nameStart, 'Repeated attribute');
    return id;
  }

  /** Reads `14.5` and `14,5` from the bytes, and any other spelling through its text. */
  private readDecimal(start: number, end: number): number {
    let digits = 0;
    let divisor = 0;
    let offset = start;
    for (; offset < end; offset++) {
      const byte = this.bytes[offset];
      if (byte >= DIGIT_ZERO && byte <= DIGIT_NINE) {
        digits = digits * 10 + byte - DIGIT_ZERO;
        divisor *= 10;
      } else if (divisor === 0 && (byte === COMMA || byte === PERIOD)) divisor = 1;
      else break;
    }
    const isPlain = offset === end && divisor > 1 && end - start <= MAX_EXACT_DIGITS;
    return isPlain ? digits / divisor : parseXmlNumber(unescapeXml(this.source.decode(start, end)));
  }

  private readEndTag(nameStart: number): void {
    const { bytes } = this;
    const openNameStart = this.openNameStarts.pop() ?? this.fail(nameStart, 'End tag without a start tag');
    const { transitions } = this.elementNames;
    let offset = nameStart;
    for (
      let byte, index = openNameStart;
      transitions[START_STATE + (byte = bytes[index])] > END_OF_NAME;
      index++
    ) {
      if (bytes[offset] !== byte) this.fail(offset, 'Mismatched end tag');
      offset++;
    }
    while (bytes[offset] <= SPACE) offset++;
    if (bytes[offset] !== GREATER_THAN) this.fail(offset, 'Mismatched end tag');
    this.offset = offset + 1;
  }

  private skipDeclaration(start: number): void {
    if (this.hasTextAt(start, '<!--')) this.skipPast('-->', start + '<!--'.length);
    else if (this.hasTextAt(start, '<![CDATA[')) this.skipPast(']]>', start);
    else {
      const isClosed = this.bytes.includes(GREATER_THAN, start);
      this.fail(isClosed ? start : this.bytes.length, 'A DOCTYPE or other declaration is not allowed');
    }
  }

  /** `terminator` ends with `>`. */
  private skipPast(terminator: string, start: number): void {
    let end = start + terminator.length - 1;
    do {
      end = this.bytes.indexOf(GREATER_THAN, end) + 1;
      if (end === 0) this.fail(this.bytes.length, `Missing ${terminator}`);
    } while (!this.hasTextAt(end - terminator.length, terminator));
    this.offset = end;
  }

  private hasTextAt(start: number, text: string): boolean {
    for (let index = 0; index < text.length; index++) {
      if (this.bytes[start + index] !== text.charCodeAt(index)) return false;
    }
    return true;
  }

  private areRangesEqual(firstStart: number, secondStart: number, length: number): boolean {
    const { bytes } = this;
    for (let index = 0; index < length; index++) {
      if (bytes[firstStart + index] !== bytes[secondStart + index]) return false;
    }
    return true;
  }

  /** A fault at the end of the data means that the file was cut short. */
  private fail(offset: number, reason: string): never {
    throw new PatternFileError(
      offset >= this.bytes.length ? 'cut-short' : 'corrupt',
      `${reason} at offset=${offset}`,
    );
  }
}
