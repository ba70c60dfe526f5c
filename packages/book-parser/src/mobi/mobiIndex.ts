import { readAscii } from '../bytes';
import type { ImportTask } from '../importTask';
import { checkLimit } from '../limits';
import type { BinaryRecord } from './binaryRecord';
import type { PalmDatabase } from './palmDatabase';
import { VarintReader } from './varint';

export interface IndexEntry {
  label: string;
  valuesByTag: Map<number, number[]>;
}

interface MobiIndex {
  entries: IndexEntry[];
  /** Reads from the string records that follow the entry records. */
  readString(stringOffset: number): Uint8Array;
}

interface TagDefinition {
  tag: number;
  valueCountPerItem: number;
  mask: number;
  controlByteIndex: number;
}

interface TagTable {
  controlByteCount: number;
  definitions: TagDefinition[];
}

// https://wiki.mobileread.com/wiki/MOBI#Index_meta_record
const INDX_OFFSETS = { headerLength: 4, entryTable: 20, count: 24 };
const TAGX_OFFSETS = { length: 4, controlByteCount: 8, definitions: 12 };
const TAG_DEFINITION_LENGTH = 4;
const IDXT_SIGNATURE_LENGTH = 4;
const STRING_RECORD_CAPACITY = 0x10000;

function readTagTable(header: BinaryRecord): TagTable {
  const tagxOffset = header.readUint32(INDX_OFFSETS.headerLength);
  const endOffset = tagxOffset + header.readUint32(tagxOffset + TAGX_OFFSETS.length);
  const definitions: TagDefinition[] = [];
  let controlByteIndex = 0;
  for (
    let offset = tagxOffset + TAGX_OFFSETS.definitions;
    offset < endOffset;
    offset += TAG_DEFINITION_LENGTH
  ) {
    const [tag = 0, valueCountPerItem = 0, mask = 0, endFlag] = header.readBytes(
      offset,
      TAG_DEFINITION_LENGTH,
    );
    if (endFlag) controlByteIndex++;
    else definitions.push({ tag, valueCountPerItem, mask, controlByteIndex });
  }
  return { controlByteCount: header.readUint32(tagxOffset + TAGX_OFFSETS.controlByteCount), definitions };
}

function readEntry(
  record: BinaryRecord,
  offset: number,
  { controlByteCount, definitions }: TagTable,
): IndexEntry {
  const labelLength = record.readUint8(offset);
  const controlOffset = offset + 1 + labelLength;
  const reader = new VarintReader(record, controlOffset + controlByteCount);
  // The masked bits are an item count. If a mask of several bits is all ones, a byte count precedes the values.
  const sizes = definitions.map(({ tag, valueCountPerItem, mask, controlByteIndex }) => {
    const bits = record.readUint8(controlOffset + controlByteIndex) & mask;
    const lowestMaskBit = mask & -mask;
    return bits === mask && mask !== lowestMaskBit
      ? { tag, valueCount: 0, byteCount: reader.readValue() }
      : { tag, valueCount: (bits / lowestMaskBit) * valueCountPerItem, byteCount: 0 };
  });
  const valuesByTag = new Map<number, number[]>();
  for (const { tag, valueCount, byteCount } of sizes) {
    const values: number[] = [];
    const endOffset = reader.offset + byteCount;
    while (values.length < valueCount || reader.offset < endOffset) values.push(reader.readValue());
    valuesByTag.set(tag, values);
  }
  return { label: readAscii(record.bytes, offset + 1, labelLength), valuesByTag };
}

export async function readMobiIndex(
  database: PalmDatabase,
  headerIndex: number,
  task: ImportTask,
): Promise<MobiIndex> {
  const header = database.readRecord(headerIndex, 'INDX');
  const tagTable = readTagTable(header);
  const firstStringRecordIndex = headerIndex + 1 + header.readUint32(INDX_OFFSETS.count);
  const entries: IndexEntry[] = [];
  for (let recordIndex = headerIndex + 1; recordIndex < firstStringRecordIndex; recordIndex++) {
    const record = database.readRecord(recordIndex, 'INDX');
    const tableOffset = record.readUint32(INDX_OFFSETS.entryTable) + IDXT_SIGNATURE_LENGTH;
    const entryCount = record.readUint32(INDX_OFFSETS.count);
    checkLimit('mobiIndexEntryCount', entries.length + entryCount);
    for (let index = 0; index < entryCount; index++) {
      entries.push(readEntry(record, record.readUint16(tableOffset + index * 2), tagTable));
      if (task.isYieldDue) await task.yieldThread();
    }
  }
  return {
    entries,
    readString(stringOffset) {
      const record = database.readRecord(
        firstStringRecordIndex + Math.floor(stringOffset / STRING_RECORD_CAPACITY),
      );
      const reader = new VarintReader(record, stringOffset % STRING_RECORD_CAPACITY);
      const length = reader.readValue();
      return record.readBytes(reader.offset, length);
    },
  };
}
