import { BookParseError } from './bookParseError';

const MEGABYTE = 1024 * 1024;

export const MAX_FILE_BYTE_COUNT = 100 * MEGABYTE;

export const LIMITS = {
  /** One inflated archive entry, or the decompressed text of a MOBI. */
  inflatedEntryByteCount: MAX_FILE_BYTE_COUNT,
  /** All entries that are read from one archive. */
  inflatedArchiveByteCount: 300 * MEGABYTE,
  archiveEntryCount: 20_000,
  markupDepth: 512,
  blockCount: 1_000_000,
  textLineCount: 2_500_000,
  /** Before and after decompression. The usual size is 4 KB. */
  mobiTextRecordByteCount: 64 * 1024,
  mobiIndexEntryCount: 100_000,
};

export function checkLimit(name: keyof typeof LIMITS, value: number): void {
  if (value > LIMITS[name]) {
    throw new BookParseError('limit_exceeded', `${name} must be at most ${LIMITS[name]}, received ${value}`);
  }
}
