import { BookParseError } from '../bookParseError';
import { readAscii } from '../bytes';

/** Big-endian reads that report an offset outside the record as `corrupt_book`. */
export class BinaryRecord {
  readonly bytes: Uint8Array;
  private readonly view: DataView;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  }

  readUint8(offset: number): number {
    this.checkRange(offset, 1);
    return this.view.getUint8(offset);
  }

  readUint16(offset: number): number {
    this.checkRange(offset, 2);
    return this.view.getUint16(offset);
  }

  readUint32(offset: number): number {
    this.checkRange(offset, 4);
    return this.view.getUint32(offset);
  }

  readBytes(offset: number, length: number): Uint8Array {
    this.checkRange(offset, length);
    return this.bytes.subarray(offset, offset + length);
  }

  hasSignature(signature: string, offset = 0): boolean {
    return readAscii(this.bytes, offset, signature.length) === signature;
  }

  private checkRange(offset: number, length: number): void {
    if (offset >= 0 && length >= 0 && offset + length <= this.bytes.length) return;
    throw new BookParseError(
      'corrupt_book',
      `Cannot read ${length} bytes at offset ${offset} of a record of ${this.bytes.length} bytes`,
    );
  }
}
