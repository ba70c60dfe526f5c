import type { BinaryRecord } from './binaryRecord';

// Big-endian integers of 7 bits a byte: https://wiki.mobileread.com/wiki/MOBI#Variable-width_integers
const STOP_FLAG = 0x80;
const RADIX = 0x80;
const MAX_BYTE_COUNT = 5;

export class VarintReader {
  offset: number;
  private readonly record: BinaryRecord;

  constructor(record: BinaryRecord, offset: number) {
    this.record = record;
    this.offset = offset;
  }

  readValue(): number {
    let value = 0;
    for (let count = 0; count < MAX_BYTE_COUNT; count++) {
      const byte = this.record.readUint8(this.offset++);
      value = value * RADIX + (byte % RADIX);
      if (byte & STOP_FLAG) break;
    }
    return value;
  }
}

/** Reads an integer that ends at `endOffset` and has the stop flag on its first byte. */
export function readBackwardVarint(record: BinaryRecord, endOffset: number): number {
  let value = 0;
  for (let count = 0; count < MAX_BYTE_COUNT; count++) {
    const byte = record.readUint8(endOffset - 1 - count);
    value += (byte % RADIX) * RADIX ** count;
    if (byte & STOP_FLAG) break;
  }
  return value;
}
