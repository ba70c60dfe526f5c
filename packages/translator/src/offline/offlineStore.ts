import type { LanguagePair } from '@glosa/domain';
import type { LexiconStore } from '../lexiconStore';
import {
  BLOCK_COUNT_OFFSET,
  calculateIndexByteCount,
  createRowKey,
  INDEX_ENTRY_BYTE_COUNT,
  INDEX_OFFSET,
  KEY_TERMINATOR,
  OfflineDictionaryError,
  ROW_TERMINATOR,
  SIGNATURE,
  SIGNATURE_OFFSET,
} from './dictionaryFormat';

/** One look-up reads the same few keys many times, so a small cache is enough. */
const MAX_CACHED_VALUE_COUNT = 2000;
const KEY_TERMINATOR_BYTE = KEY_TERMINATOR.charCodeAt(0);
const ROW_TERMINATOR_BYTE = ROW_TERMINATOR.charCodeAt(0);

/** Returns fewer than `byteCount` bytes at the end of the file. */
export type RangeReader = (offset: number, byteCount: number) => Uint8Array;

interface BlockReader {
  blockCount: number;
  readBlock: (blockIndex: number) => Uint8Array;
}

function createBlockReader(readRange: RangeReader): BlockReader {
  function readBytes(offset: number, byteCount: number): Uint8Array {
    const bytes = readRange(offset, byteCount);
    if (bytes.length === byteCount) return bytes;
    throw new OfflineDictionaryError('truncated_file', `the file ends before offset ${offset + byteCount}`);
  }

  function readView(offset: number, byteCount: number): DataView {
    const { buffer, byteOffset } = readBytes(offset, byteCount);
    return new DataView(buffer, byteOffset, byteCount);
  }

  const header = readView(0, INDEX_OFFSET);
  const signature = header.getUint32(SIGNATURE_OFFSET);
  if (signature !== SIGNATURE)
    throw new OfflineDictionaryError(
      'unsupported_format',
      `signature must be ${SIGNATURE}, received ${signature}`,
    );
  const blockCount = header.getUint32(BLOCK_COUNT_OFFSET);
  const index = readView(INDEX_OFFSET, calculateIndexByteCount(blockCount));
  const getOffset = (blockIndex: number): number => index.getUint32(blockIndex * INDEX_ENTRY_BYTE_COUNT);
  const readBlock = (blockIndex: number): Uint8Array =>
    readBytes(getOffset(blockIndex), getOffset(blockIndex + 1) - getOffset(blockIndex));

  // Throws now, and not during a look-up, if the file is truncated.
  readBlock(blockCount - 1);
  return { blockCount, readBlock };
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
  const { blockCount, readBlock } = createBlockReader(readRange);
  const encoder = new TextEncoder();
  const decoder = new TextDecoder();
  const firstKeysByBlockIndex = new Map<number, string>();
  const valuesByRowKey = new Map<string, string | null>();

  function readFirstKey(blockIndex: number): string {
    const block = readBlock(blockIndex);
    const firstKey = decoder.decode(block.subarray(0, block.indexOf(KEY_TERMINATOR_BYTE)));
    firstKeysByBlockIndex.set(blockIndex, firstKey);
    return firstKey;
  }

  /** Returns the index of the last block whose first key does not sort after `rowKey`. */
  function findBlockIndex(rowKey: string): number {
    let lowIndex = 0;
    let highIndex = blockCount - 1;
    while (lowIndex < highIndex) {
      const middleIndex = (lowIndex + highIndex + 1) >> 1;
      const firstKey = firstKeysByBlockIndex.get(middleIndex) ?? readFirstKey(middleIndex);
      if (firstKey <= rowKey) lowIndex = middleIndex;
      else highIndex = middleIndex - 1;
    }
    return lowIndex;
  }

  return {
    pair,
    getValue(table, key) {
      const rowKey = createRowKey(table, key);
      const cachedValue = valuesByRowKey.get(rowKey);
      if (cachedValue !== undefined) return cachedValue;

      const valueBytes = findValueBytes(
        readBlock(findBlockIndex(rowKey)),
        encoder.encode(rowKey + KEY_TERMINATOR),
      );
      const value = valueBytes && decoder.decode(valueBytes);
      if (valuesByRowKey.size === MAX_CACHED_VALUE_COUNT) valuesByRowKey.clear();
      valuesByRowKey.set(rowKey, value);
      return value;
    },
  };
}
