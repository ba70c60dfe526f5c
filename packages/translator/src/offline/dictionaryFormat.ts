import type { LexiconTable } from '../lexiconStore';

// The layout is described in docs/offline-dictionaries.md. This module is shared by its writer and its reader.

/** `GLD1` in ASCII. The digit is the version of the format. */
export const SIGNATURE = 0x474c4431;
export const SIGNATURE_OFFSET = 0;
export const BLOCK_COUNT_OFFSET = 4;
export const INDEX_OFFSET = 8;
export const INDEX_ENTRY_BYTE_COUNT = 4;

export const KEY_TERMINATOR = '\t';
/** Not a line feed, because the licence notices contain those. */
export const ROW_TERMINATOR = '\0';

export const NOTICES_ROW_KEY = 'notices';

export function createRowKey(table: LexiconTable, key: string): string {
  return `${table}:${key}`;
}

/** The index holds the offset of each block, then the size of the file. */
export function calculateIndexByteCount(blockCount: number): number {
  return (blockCount + 1) * INDEX_ENTRY_BYTE_COUNT;
}

export class OfflineDictionaryError extends Error {
  override readonly name = 'OfflineDictionaryError';
  readonly code: 'unsupported_format' | 'truncated_file' | 'checksum_mismatch';

  constructor(code: OfflineDictionaryError['code'], message: string) {
    super(message);
    this.code = code;
  }
}
