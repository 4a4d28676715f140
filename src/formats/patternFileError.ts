export type PatternFileErrorCode =
  | 'unsupported-extension'
  | 'empty'
  | 'cut-short'
  /** The content breaks its format's rules: malformed XML, a DOCTYPE, an index out of range. */
  | 'corrupt'
  | 'xml-schema'
  | 'pdf'
  /** Well-formed or not, the root element is not `chart`. */
  | 'other-xml'
  /** A `.cstx` file whose content is neither OXS nor XSD. */
  | 'encrypted-cstx'
  /** A Pattern Maker file of another version and layout, or a text encoding that has no decoder. */
  | 'unsupported-version'
  | 'unknown-format'
  | 'no-stitches'
  | 'file-too-large'
  | 'chart-too-large'
  | 'too-many-stitches'
  | 'too-many-threads';

/** A refusal of a pattern file. `code` selects the text that users see; `message` is for developers. */
export class PatternFileError extends Error {
  override readonly name = 'PatternFileError';

  constructor(
    readonly code: PatternFileErrorCode,
    message: string,
  ) {
    super(message);
  }
}
