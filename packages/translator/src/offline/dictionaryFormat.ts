import type { LexiconTable } from '../lexiconStore';

// The layout is described in docs/offline-dictionaries.md. This module is shared by its writer and its reader.

/** `GLD1` in ASCII. The digit is the version of the format. */
export const SIGNATURE = 0x474c4431;
export const SIGNATURE_OFFSET = 0;
export const BLOCK_COUNT_OFFSET = 4;
export const HEADER_BYTE_COUNT = 8;
export const OFFSET_BYTE_COUNT = 4;

export const KEY_TERMINATOR = '\t';
/** Not a line feed, because the license notices contain those. */
export const ROW_TERMINATOR = '\0';

export const NOTICES_ROW_KEY = 'notices';

export function createRowKey(table: LexiconTable, key: string): string {
  return `${table}:${key}`;
}

/** The segments are each block's first key, the key filter, and the blocks. The last entry is the file's size. */
export function calculateOffsetTableByteCount(blockCount: number): number {
  return (2 * blockCount + 2) * OFFSET_BYTE_COUNT;
}

/** Compares `key` with `bytes` from `start` to `end`. The result is negative if `key` sorts first. */
export function compareKeyBytes(key: Uint8Array, bytes: Uint8Array, start = 0, end = bytes.length): number {
  const commonLength = Math.min(key.length, end - start);
  let index = 0;
  while (index < commonLength && key[index] === bytes[start + index]) index++;
  return index === commonLength
    ? key.length - (end - start)
    : (key[index] ?? 0) - (bytes[start + index] ?? 0);
}

export class OfflineDictionaryError extends Error {
  override readonly name = 'OfflineDictionaryError';
  readonly code: 'unsupported_format' | 'truncated_file' | 'checksum_mismatch';

  constructor(code: OfflineDictionaryError['code'], message: string) {
    super(message);
    this.code = code;
  }
}
