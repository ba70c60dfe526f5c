import { BookParseError } from '../bookParseError';
import { UTF_8 } from '../encoding/detectEncoding';
import { BinaryRecord } from './binaryRecord';
import type { PalmDatabase } from './palmDatabase';

/** Record indexes are absolute, and undefined when the book has no such record. */
export interface MobiHeader {
  isKf8: boolean;
  compression: number;
  encoding: string;
  firstTextRecordIndex: number;
  textRecordCount: number;
  trailingEntryFlags: number;
  firstImageRecordIndex: number | undefined;
  huffmanRecordIndex: number | undefined;
  huffmanRecordCount: number;
  tocRecordIndex: number | undefined;
  flowRecordIndex: number | undefined;
  fragmentRecordIndex: number | undefined;
  skeletonRecordIndex: number | undefined;
  name: Uint8Array;
  exthRecords: { type: number; data: BinaryRecord }[];
}

// Offsets from the start of the header record: https://wiki.mobileread.com/wiki/MOBI
const OFFSETS = {
  compression: 0,
  textRecordCount: 8,
  encryption: 12,
  signature: 16,
  headerLength: 20,
  codePage: 28,
  version: 36,
  nameOffset: 84,
  nameLength: 88,
  firstImageRecord: 108,
  huffmanRecord: 112,
  huffmanRecordCount: 116,
  flowRecord: 192,
  flowCount: 196,
  trailingEntryFlags: 240,
  tocRecord: 244,
  fragmentRecord: 248,
  skeletonRecord: 252,
};

export const EXTH_TYPES = {
  author: 100,
  description: 103,
  subject: 105,
  kf8Header: 121,
  cover: 201,
  thumbnail: 202,
  title: 503,
  language: 524,
};

const EXTH_COUNT_OFFSET = 8;
const EXTH_HEADER_LENGTH = 12;
/** A 32-bit type, then a 32-bit length that includes these 8 bytes. */
const EXTH_RECORD_HEADER_LENGTH = 8;
const UNSET_VALUE = 0xffffffff;
const TRAILING_ENTRY_MASK = 0xffff;
const ENCRYPTION_TYPES = [1, 2];
const UTF_8_CODE_PAGE = 65001;
const KF8_VERSION = 8;

function readExthRecords(record: BinaryRecord, exthOffset: number): MobiHeader['exthRecords'] {
  if (!record.hasSignature('EXTH', exthOffset)) return [];
  const exthRecords: MobiHeader['exthRecords'] = [];
  let offset = exthOffset + EXTH_HEADER_LENGTH;
  for (let count = record.readUint32(exthOffset + EXTH_COUNT_OFFSET); count > 0; count--) {
    const length = record.readUint32(offset + 4);
    const bytes = record.readBytes(offset + EXTH_RECORD_HEADER_LENGTH, length - EXTH_RECORD_HEADER_LENGTH);
    exthRecords.push({ type: record.readUint32(offset), data: new BinaryRecord(bytes) });
    offset += length;
  }
  return exthRecords;
}

export function readExthNumber(header: MobiHeader, exthType: number): number | undefined {
  const value = header.exthRecords.find(({ type }) => type === exthType)?.data.readUint32(0);
  return value === UNSET_VALUE ? undefined : value;
}

/** Reads the header at `headerIndex`. Throws `drm_protected` if the text is encrypted. */
export function readMobiHeader(database: PalmDatabase, headerIndex: number): MobiHeader {
  const record = database.readRecord(headerIndex);
  const encryption = record.readUint16(OFFSETS.encryption);
  if (ENCRYPTION_TYPES.includes(encryption)) {
    throw new BookParseError('drm_protected', `encryption must be 0, received ${encryption}`);
  }
  // A PalmDOC file has no MOBI header, and older MOBI versions have a shorter one.
  const hasMobiHeader = record.hasSignature('MOBI', OFFSETS.signature);
  const endOffset = OFFSETS.signature + (hasMobiHeader ? record.readUint32(OFFSETS.headerLength) : 0);
  const readField = (offset: number): number | undefined => {
    const value = offset < endOffset ? record.readUint32(offset) : UNSET_VALUE;
    return value === UNSET_VALUE ? undefined : value;
  };
  const readRecordIndex = (offset: number): number | undefined => {
    const relativeIndex = readField(offset);
    return relativeIndex ? headerIndex + relativeIndex : undefined;
  };
  const nameOffset = readField(OFFSETS.nameOffset);
  return {
    isKf8: readField(OFFSETS.version) === KF8_VERSION,
    compression: record.readUint16(OFFSETS.compression),
    encoding: readField(OFFSETS.codePage) === UTF_8_CODE_PAGE ? UTF_8 : 'windows-1252',
    firstTextRecordIndex: headerIndex + 1,
    textRecordCount: record.readUint16(OFFSETS.textRecordCount),
    trailingEntryFlags: (readField(OFFSETS.trailingEntryFlags) ?? 0) & TRAILING_ENTRY_MASK,
    firstImageRecordIndex: readRecordIndex(OFFSETS.firstImageRecord),
    huffmanRecordIndex: readRecordIndex(OFFSETS.huffmanRecord),
    huffmanRecordCount: readField(OFFSETS.huffmanRecordCount) ?? 0,
    tocRecordIndex: readRecordIndex(OFFSETS.tocRecord),
    // With a single flow, the record index is arbitrary.
    flowRecordIndex:
      (readField(OFFSETS.flowCount) ?? 0) > 1 ? readRecordIndex(OFFSETS.flowRecord) : undefined,
    fragmentRecordIndex: readRecordIndex(OFFSETS.fragmentRecord),
    skeletonRecordIndex: readRecordIndex(OFFSETS.skeletonRecord),
    name: nameOffset
      ? record.bytes.subarray(nameOffset, nameOffset + (readField(OFFSETS.nameLength) ?? 0))
      : database.readName(),
    exthRecords: readExthRecords(record, endOffset),
  };
}
