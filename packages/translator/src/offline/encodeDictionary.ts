import { LEXICON_TABLES, type LexiconStore, type LexiconTable } from '../lexiconStore';
import {
  BLOCK_COUNT_OFFSET,
  calculateIndexByteCount,
  createRowKey,
  INDEX_ENTRY_BYTE_COUNT,
  INDEX_OFFSET,
  KEY_TERMINATOR,
  NOTICES_ROW_KEY,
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

type Row = [key: string, value: string];

function listSortedRows({ store, listKeys, notices }: DictionarySource): Row[] {
  const rows: Row[] = [[NOTICES_ROW_KEY, notices]];
  for (const table of LEXICON_TABLES) {
    for (const key of listKeys(table)) {
      const value = store.getValue(table, key);
      if (value !== null) rows.push([createRowKey(table, key), value]);
    }
  }
  return rows.sort(([leftKey], [rightKey]) => (leftKey < rightKey ? -1 : 1));
}

function encodeBlocks(rows: Row[]): Uint8Array[] {
  const encoder = new TextEncoder();
  const blocks: Uint8Array[] = [];
  let blockText = '';
  for (const [key, value] of rows) {
    if (key.includes(KEY_TERMINATOR) || (key + value).includes(ROW_TERMINATOR))
      throw new RangeError(`the row with key ${JSON.stringify(key)} contains a terminator character`);
    const rowText = key + KEY_TERMINATOR + value + ROW_TERMINATOR;
    if (blockText !== '' && blockText.length + rowText.length > MAX_BLOCK_CHAR_COUNT) {
      blocks.push(encoder.encode(blockText));
      blockText = '';
    }
    blockText += rowText;
  }
  return [...blocks, encoder.encode(blockText)];
}

/** Returns the file from which `createOfflineStore` serves the same values as `source.store`. */
export function encodeDictionary(source: DictionarySource): Uint8Array {
  const blocks = encodeBlocks(listSortedRows(source));
  let offset = INDEX_OFFSET + calculateIndexByteCount(blocks.length);
  const bytes = new Uint8Array(blocks.reduce((byteCount, block) => byteCount + block.length, offset));
  const view = new DataView(bytes.buffer);
  view.setUint32(SIGNATURE_OFFSET, SIGNATURE);
  view.setUint32(BLOCK_COUNT_OFFSET, blocks.length);
  for (const [blockIndex, block] of blocks.entries()) {
    view.setUint32(INDEX_OFFSET + blockIndex * INDEX_ENTRY_BYTE_COUNT, offset);
    bytes.set(block, offset);
    offset += block.length;
  }
  view.setUint32(INDEX_OFFSET + blocks.length * INDEX_ENTRY_BYTE_COUNT, bytes.length);
  return bytes;
}
