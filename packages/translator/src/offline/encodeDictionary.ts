import { createKeyFilter } from '../keyFilter';
import { SOURCE_TABLES, type LexiconStore, type LexiconTable } from '../lexiconStore';
import {
  BLOCK_COUNT_OFFSET,
  calculateOffsetTableByteCount,
  compareKeyBytes,
  createRowKey,
  HEADER_BYTE_COUNT,
  KEY_TERMINATOR,
  NOTICES_ROW_KEY,
  OFFSET_BYTE_COUNT,
  ROW_TERMINATOR,
  SIGNATURE,
  SIGNATURE_OFFSET,
} from './dictionaryFormat';

/** A look-up scans the rows of one block. A longer row gets a block of its own. */
const MAX_BLOCK_CHAR_COUNT = 2000;

export interface DictionarySource {
  store: LexiconStore;
  /** Can include keys for which `store` has no value. */
  listKeys: (table: LexiconTable) => Iterable<string>;
  notices: string;
}

interface Row {
  key: string;
  /** The encoded key and its terminator. */
  prefix: Uint8Array;
  text: string;
}

interface Block {
  firstPrefix: Uint8Array;
  text: string;
}

const encoder = new TextEncoder();

function createRow(key: string, value: string): Row {
  if (key.includes(KEY_TERMINATOR) || (key + value).includes(ROW_TERMINATOR))
    throw new RangeError(`the row with key ${JSON.stringify(key)} contains a terminator character`);
  return {
    key,
    prefix: encoder.encode(key + KEY_TERMINATOR),
    text: key + KEY_TERMINATOR + value + ROW_TERMINATOR,
  };
}

function listSortedRows({ store, listKeys, notices }: DictionarySource): Row[] {
  const rows = [createRow(NOTICES_ROW_KEY, notices)];
  for (const key of listKeys('entries')) {
    const entries = store.getEntries(key);
    if (entries.length > 0) rows.push(createRow(createRowKey('entries', key), JSON.stringify(entries)));
  }
  for (const table of SOURCE_TABLES) {
    for (const key of listKeys(table)) {
      const value = store.getValue(table, key);
      if (value !== null) rows.push(createRow(createRowKey(table, key), value));
    }
  }
  return rows.sort((left, right) => compareKeyBytes(left.prefix, right.prefix));
}

function groupIntoBlocks(rows: Row[]): Block[] {
  const blocks: Block[] = [];
  for (const { prefix, text } of rows) {
    const block = blocks.at(-1);
    if (block && block.text.length + text.length <= MAX_BLOCK_CHAR_COUNT) block.text += text;
    else blocks.push({ firstPrefix: prefix, text });
  }
  return blocks;
}

/** Returns the file from which `createOfflineStore` serves the same values as `source.store`. */
export function encodeDictionary(source: DictionarySource): Uint8Array {
  const rows = listSortedRows(source);
  const blocks = groupIntoBlocks(rows);
  const segments = [
    ...blocks.map(({ firstPrefix }) => firstPrefix),
    createKeyFilter(rows.map(({ key }) => key)),
    ...blocks.map(({ text }) => encoder.encode(text)),
  ];
  let offset = HEADER_BYTE_COUNT + calculateOffsetTableByteCount(blocks.length);
  const bytes = new Uint8Array(segments.reduce((byteCount, segment) => byteCount + segment.length, offset));
  const view = new DataView(bytes.buffer);
  view.setUint32(SIGNATURE_OFFSET, SIGNATURE);
  view.setUint32(BLOCK_COUNT_OFFSET, blocks.length);
  for (const [segmentIndex, segment] of segments.entries()) {
    view.setUint32(HEADER_BYTE_COUNT + segmentIndex * OFFSET_BYTE_COUNT, offset);
    bytes.set(segment, offset);
    offset += segment.length;
  }
  view.setUint32(HEADER_BYTE_COUNT + segments.length * OFFSET_BYTE_COUNT, bytes.length);
  return bytes;
}
