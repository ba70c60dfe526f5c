import { BookParseError } from '../bookParseError';
import { BinaryRecord } from './binaryRecord';

// https://wiki.mobileread.com/wiki/PDB
const NAME_LENGTH = 32;
const TYPE_OFFSET = 60;
const RECORD_COUNT_OFFSET = 76;
const RECORD_LIST_OFFSET = 78;
const RECORD_ENTRY_LENGTH = 8;
const BOOK_TYPES = ['BOOKMOBI', 'TEXtREAd'];

/** The container of a MOBI file: a name and a list of records. */
export class PalmDatabase {
  readonly recordCount: number;
  private readonly file: BinaryRecord;

  constructor(bytes: Uint8Array) {
    this.file = new BinaryRecord(bytes);
    if (!BOOK_TYPES.some((type) => this.file.hasSignature(type, TYPE_OFFSET))) {
      throw new BookParseError('corrupt_book', `The database type must be ${BOOK_TYPES.join(' or ')}`);
    }
    this.recordCount = this.file.readUint16(RECORD_COUNT_OFFSET);
  }

  readName(): Uint8Array {
    const name = this.file.readBytes(0, NAME_LENGTH);
    return name.includes(0) ? name.subarray(0, name.indexOf(0)) : name;
  }

  readRecord(index: number, expectedSignature = ''): BinaryRecord {
    if (index >= this.recordCount) {
      throw new BookParseError('corrupt_book', `index must be below ${this.recordCount}, received ${index}`);
    }
    const offset = this.getRecordOffset(index);
    const record = new BinaryRecord(this.file.readBytes(offset, this.getRecordOffset(index + 1) - offset));
    if (!record.hasSignature(expectedSignature)) {
      throw new BookParseError('corrupt_book', `Record ${index} must start with "${expectedSignature}"`);
    }
    return record;
  }

  private getRecordOffset(index: number): number {
    if (index === this.recordCount) return this.file.bytes.length;
    return this.file.readUint32(RECORD_LIST_OFFSET + index * RECORD_ENTRY_LENGTH);
  }
}
