import { PatternFileError } from '../patternFileError';

/** The first `u16` of a file and of each part of a special-stitch model. */
export const XSD_SIGNATURE = 0x0510;

/** A little-endian record whose fields are read by offset. */
export class ByteRecord {
  constructor(
    private readonly view: DataView,
    private readonly start: number,
  ) {}

  getUint8(offset: number): number {
    return this.view.getUint8(this.start + offset);
  }

  getUint16(offset: number): number {
    return this.view.getUint16(this.start + offset, true);
  }

  getInt16(offset: number): number {
    return this.view.getInt16(this.start + offset, true);
  }

  getUint32(offset: number): number {
    return this.view.getUint32(this.start + offset, true);
  }

  getBytes(offset: number, length: number): Uint8Array {
    return new Uint8Array(this.view.buffer, this.view.byteOffset + this.start + offset, length);
  }

  /** Returns `#RRGGBB`. */
  getRgb(offset: number): string {
    const value =
      (this.getUint8(offset) << 16) | (this.getUint8(offset + 1) << 8) | this.getUint8(offset + 2);
    return `#${value.toString(16).padStart(6, '0').toUpperCase()}`;
  }

  /** Returns the bytes before the terminator. A field without one is uninitialized, and so empty. */
  getTextField(offset: number, length: number): Uint8Array {
    const field = this.getBytes(offset, length);
    return field.subarray(0, Math.max(0, field.indexOf(0)));
  }
}

/** Reads consecutive records, checking each length against the remaining bytes. */
export class ByteReader {
  private offset = 0;
  private readonly view: DataView;

  constructor(bytes: Uint8Array) {
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  }

  /** Returns the offset of the skipped bytes. */
  skip(length: number): number {
    const start = this.offset;
    if (length > this.view.byteLength - start) {
      throw new PatternFileError(
        'cut-short',
        `length=${length} at offset=${start} passes the end of the file`,
      );
    }
    this.offset += length;
    return start;
  }

  readRecord(length: number): ByteRecord {
    return new ByteRecord(this.view, this.skip(length));
  }

  readUint16(): number {
    return this.view.getUint16(this.skip(2), true);
  }

  readUint32(): number {
    return this.view.getUint32(this.skip(4), true);
  }
}
