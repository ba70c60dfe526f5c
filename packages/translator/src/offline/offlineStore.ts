import type { LanguagePair } from '@glosa/domain';
import { findPartitionIndex } from '@glosa/text';
import { mayContainKey } from '../keyFilter';
import { parseEntries, type LexiconStore, type LexiconTable } from '../lexiconStore';
import {
  BLOCK_COUNT_OFFSET,
  calculateOffsetTableByteCount,
  compareKeyBytes,
  createRowKey,
  HEADER_BYTE_COUNT,
  KEY_TERMINATOR,
  OfflineDictionaryError,
  OFFSET_BYTE_COUNT,
  ROW_TERMINATOR,
  SIGNATURE,
  SIGNATURE_OFFSET,
} from './dictionaryFormat';

/** One look-up reads the same few keys many times, so a small cache is enough. */
const MAX_CACHED_VALUE_COUNT = 2000;
const ROW_TERMINATOR_BYTE = ROW_TERMINATOR.charCodeAt(0);

/** Returns fewer than `byteCount` bytes at the end of the file. */
export type RangeReader = (offset: number, byteCount: number) => Uint8Array;

interface DictionaryIndex {
  keyFilter: Uint8Array;
  /** Reads the only block that can hold the row that starts with `rowPrefix`. */
  readBlock: (rowPrefix: Uint8Array) => Uint8Array;
}

function readIndex(readRange: RangeReader): DictionaryIndex {
  function readBytes(offset: number, byteCount: number): Uint8Array {
    const bytes = readRange(offset, byteCount);
    if (bytes.length === byteCount) return bytes;
    throw new OfflineDictionaryError('truncated_file', `the file ends before offset ${offset + byteCount}`);
  }

  function readView(offset: number, byteCount: number): DataView {
    const { buffer, byteOffset } = readBytes(offset, byteCount);
    return new DataView(buffer, byteOffset, byteCount);
  }

  const header = readView(0, HEADER_BYTE_COUNT);
  const signature = header.getUint32(SIGNATURE_OFFSET);
  if (signature !== SIGNATURE)
    throw new OfflineDictionaryError(
      'unsupported_format',
      `signature must be ${SIGNATURE}, received ${signature}`,
    );
  const blockCount = header.getUint32(BLOCK_COUNT_OFFSET);
  const offsetTable = readView(HEADER_BYTE_COUNT, calculateOffsetTableByteCount(blockCount));
  const getOffset = (segmentIndex: number): number => offsetTable.getUint32(segmentIndex * OFFSET_BYTE_COUNT);
  const getBlockOffset = (blockIndex: number): number => getOffset(blockCount + 1 + blockIndex);
  // Starts at offset 0, so that the file's offsets apply to it.
  const indexBytes = readBytes(0, getBlockOffset(0));
  // Throws now, and not during a look-up, if the file lacks its last byte.
  readBytes(getBlockOffset(blockCount) - 1, 1);

  function readBlock(rowPrefix: Uint8Array): Uint8Array {
    const nextBlockIndex = findPartitionIndex(
      blockCount,
      (index) => compareKeyBytes(rowPrefix, indexBytes, getOffset(index), getOffset(index + 1)) >= 0,
    );
    const blockIndex = Math.max(0, nextBlockIndex - 1);
    return readBytes(getBlockOffset(blockIndex), getBlockOffset(blockIndex + 1) - getBlockOffset(blockIndex));
  }

  return { keyFilter: indexBytes.subarray(getOffset(blockCount)), readBlock };
}

/** Compares bytes, because the phone's `TextDecoder` is JavaScript, and too slow to decode whole blocks. */
function findValueBytes(block: Uint8Array, rowPrefix: Uint8Array): Uint8Array | null {
  let rowStart = 0;
  let rowEnd = block.indexOf(ROW_TERMINATOR_BYTE);
  while (rowEnd !== -1) {
    // The keys of a block start alike, so they are compared from the end.
    let byteIndex = rowPrefix.length - 1;
    while (byteIndex >= 0 && block[rowStart + byteIndex] === rowPrefix[byteIndex]) byteIndex--;
    if (byteIndex < 0) return block.subarray(rowStart + rowPrefix.length, rowEnd);
    rowStart = rowEnd + 1;
    rowEnd = block.indexOf(ROW_TERMINATOR_BYTE, rowStart);
  }
  return null;
}

/** Serves a file of `encodeDictionary` by byte range. Throws an `OfflineDictionaryError` for any other file. */
export function createOfflineStore(pair: LanguagePair, readRange: RangeReader): LexiconStore {
  const { keyFilter, readBlock } = readIndex(readRange);
  const encoder = new TextEncoder();
  const decoder = new TextDecoder();
  const valuesByRowKey = new Map<string, string | null>();

  function readValue(rowKey: string): string | null {
    const rowPrefix = encoder.encode(rowKey + KEY_TERMINATOR);
    const valueBytes = findValueBytes(readBlock(rowPrefix), rowPrefix);
    return valueBytes && decoder.decode(valueBytes);
  }

  function getValue(table: LexiconTable, key: string): string | null {
    const rowKey = createRowKey(table, key);
    const cachedValue = valuesByRowKey.get(rowKey);
    if (cachedValue !== undefined) return cachedValue;

    const value = mayContainKey(keyFilter, rowKey) ? readValue(rowKey) : null;
    if (valuesByRowKey.size === MAX_CACHED_VALUE_COUNT) valuesByRowKey.clear();
    valuesByRowKey.set(rowKey, value);
    return value;
  }

  return { pair, getEntries: (headwordKey) => parseEntries(getValue('entries', headwordKey)), getValue };
}
