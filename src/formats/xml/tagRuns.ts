import { findNameId, FIRST_NAME_ID, type NameTable } from './nameTable';
import type { ElementAttributes, XmlScanner } from './xmlScanner';
import type { XmlSource } from './xmlSource';

const MIN_WINDOW_BYTES = 2048;
const MAX_WINDOW_BYTES = 65_536;
/** A shorter run costs more than scanning its elements one by one. */
const MIN_USEFUL_ROW_COUNT = 4;
const MAX_SKIPPED_ELEMENT_COUNT = 256;
/** A replacement refers to its groups by one digit. */
const MAX_COLUMN_COUNT = 9;
/** Bounds the size of the derived regular expression. */
const MAX_ELEMENT_LENGTH = 512;

const WHITESPACE = '[ \\t\\r\\n]*';
const JSON_NUMBER = '((?:[1-9]\\d{0,8}|0)(?:\\.\\d+)?)';
const PLAIN_TEXT = '[\\w.-]*';
const CHILDLESS_ELEMENT =
  /^<([\w:-]+)((?:[ \t\r\n]+[\w:-]+ *= *(?:"[\w.-]*"|'[\w.-]*'))+)([ \t\r\n]*(?:\/>|><\/\1>))/;
const ATTRIBUTE = /([ \t\r\n]+([\w:-]+) *= *)(["'])[\w.-]*["']/g;

/** The spelling that the elements of a run share. */
interface Layout {
  /** Matches consecutive elements, capturing one group per column. */
  pattern: RegExp;
  /** Turns a match into one row of a JSON array. */
  replacement: string;
  /** The column of each attribute, indexed by attribute id. */
  columns: (number | undefined)[];
  columnCount: number;
}

/** Consecutive sibling elements as a table of attribute values. The accessors read the row at `rowStart`. */
export class TagRun implements ElementAttributes {
  rowStart = 0;

  constructor(
    /** Row after row. A missing text attribute is ''. */
    readonly values: (number | string)[],
    readonly columns: Layout['columns'],
    readonly columnCount: number,
  ) {}

  hasAttribute(id: number): boolean {
    const column = this.columns[id];
    return column !== undefined && this.values[this.rowStart + column] !== '';
  }

  getNumber(id: number): number {
    const column = this.columns[id];
    return column === undefined ? NaN : +this.values[this.rowStart + column];
  }

  getKeyword(id: number): string {
    const column = this.columns[id];
    return column === undefined ? '' : `${this.values[this.rowStart + column]}`.toLowerCase();
  }
}

/**
 * A program writes all its elements of one kind in one spelling. This reader derives a regular expression from an
 * element that the scanner has checked, and converts the elements that match it with `replace` and `JSON.parse`.
 * Both are native code, which without a JIT compiler is several times as fast as the scanner. Any element that is
 * spelled differently ends the run and goes to the scanner, so the result does not depend on this class.
 */
export class TagRunReader {
  private layout: Layout | undefined;
  private windowBytes = MIN_WINDOW_BYTES;
  private skippedElementCount = 0;
  private remainingSkipCount = 0;

  constructor(
    private readonly source: XmlSource,
    private readonly attributeNames: NameTable,
    /** The attributes that hold text. The other known attributes hold numbers. */
    private readonly textAttributeIds: readonly number[],
  ) {}

  /** Reads the scanner's current element and its similar siblings, and moves the scanner past them. */
  readRun(scanner: XmlScanner): TagRun | undefined {
    if (this.remainingSkipCount > 0) {
      this.remainingSkipCount--;
      return undefined;
    }
    // Some programs write decimal commas, which JSON cannot read.
    const text = this.source
      .decode(scanner.tagStart, scanner.tagStart + this.windowBytes)
      .replaceAll(',', '.');
    if (!this.layout || text.search(this.layout.pattern) !== 0) this.layout = this.createLayout(text);
    const { layout } = this;
    // Each match ends before a `<`, so the first `<` starts the text that was not replaced.
    const replaced = layout ? text.replace(layout.pattern, layout.replacement) : text;
    const rowsEnd = replaced.indexOf('<');
    if (!layout || rowsEnd === 0) {
      this.backOff();
      return undefined;
    }

    // The matched text is ASCII, so its length in characters is its length in bytes.
    const byteCount = text.length - (replaced.length - rowsEnd);
    scanner.skipSiblings(scanner.tagStart + byteCount);
    const values: (number | string)[] = JSON.parse(`[${replaced.slice(0, rowsEnd - 1)}]`);
    if (values.length < MIN_USEFUL_ROW_COUNT * layout.columnCount) this.backOff();
    else {
      this.skippedElementCount = 0;
      this.windowBytes = Math.min(MAX_WINDOW_BYTES, Math.max(MIN_WINDOW_BYTES, 8 * byteCount));
    }
    return new TagRun(values, layout.columns, layout.columnCount);
  }

  /** Leaves exponentially more elements to the scanner while the spelling keeps changing. */
  private backOff(): void {
    this.windowBytes = MIN_WINDOW_BYTES;
    this.remainingSkipCount = this.skippedElementCount;
    this.skippedElementCount = Math.min(MAX_SKIPPED_ELEMENT_COUNT, 2 * this.skippedElementCount + 1);
  }

  /** Returns the layout of the element that starts `text`, unless it has children or values that need decoding. */
  private createLayout(text: string): Layout | undefined {
    const element = CHILDLESS_ELEMENT.exec(text.slice(0, MAX_ELEMENT_LENGTH));
    if (!element) return undefined;
    const [, name, attributes, ending] = element;
    const columns: Layout['columns'] = [];
    const fields: string[] = [];
    let hasRepeatedName = false;
    const attributesPattern = attributes.replace(
      ATTRIBUTE,
      (_, prefix: string, attributeName: string, quote: string) => {
        const id = findNameId(this.attributeNames, attributeName);
        if (id < FIRST_NAME_ID) return `${prefix}${quote}${PLAIN_TEXT}${quote}`;
        hasRepeatedName ||= columns[id] !== undefined;
        columns[id] = fields.length;
        const isText = this.textAttributeIds.includes(id);
        fields.push(isText ? `"$${fields.length + 1}",` : `$${fields.length + 1},`);
        return isText
          ? `(?:${prefix}${quote}(${PLAIN_TEXT})${quote})?`
          : `${prefix}${quote}${JSON_NUMBER}${quote}`;
      },
    );
    // A number column is never optional, so it guarantees that every element of the run has attributes.
    const hasNumber = fields.some((field) => field.startsWith('$'));
    if (hasRepeatedName || !hasNumber || fields.length > MAX_COLUMN_COUNT) return undefined;
    const pattern = new RegExp(`<${name}${attributesPattern}${ending}${WHITESPACE}(?=<)`, 'gy');
    return { pattern, replacement: fields.join(''), columns, columnCount: fields.length };
  }
}
