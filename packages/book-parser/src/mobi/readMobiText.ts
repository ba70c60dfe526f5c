import { BookParseError } from '../bookParseError';
import { concatenateBytes } from '../bytes';
import { checkLimit } from '../limits';
import type { ImportTask } from '../importTask';
import type { BinaryRecord } from './binaryRecord';
import { HuffCdicDecoder } from './huffCdic';
import type { MobiHeader } from './mobiHeader';
import type { PalmDatabase } from './palmDatabase';
import { decompressPalmDoc } from './palmDoc';
import { readBackwardVarint } from './varint';

const COMPRESSION_TYPES = { none: 1, palmDoc: 2, huffCdic: 17480 };
const MULTIBYTE_OVERLAP_FLAG = 1;
const OVERLAP_LENGTH_MASK = 0b11;

/** The share of the progress at which decompression ends. */
export const DECOMPRESSION_END_FRACTION = 0.3;

function createDecompressor(database: PalmDatabase, header: MobiHeader): (input: Uint8Array) => Uint8Array {
  switch (header.compression) {
    case COMPRESSION_TYPES.none:
      return (input) => input;
    case COMPRESSION_TYPES.palmDoc:
      return decompressPalmDoc;
    case COMPRESSION_TYPES.huffCdic: {
      const decoder = new HuffCdicDecoder(
        database,
        header.huffmanRecordIndex ?? 0,
        header.huffmanRecordCount,
      );
      return (input) => decoder.decompressBytes(input);
    }
    default:
      throw new BookParseError(
        'corrupt_book',
        `compression must be 1, 2 or 17480, received ${header.compression}`,
      );
  }
}

/** Each flag above the lowest adds an entry that ends with its own length. */
function removeTrailingEntries(record: BinaryRecord, flags: number): Uint8Array {
  let length = record.bytes.length;
  for (let remainingFlags = flags >> 1; remainingFlags > 0 && length > 0; remainingFlags >>= 1) {
    if (remainingFlags & 1) length -= readBackwardVarint(record, length);
  }
  if (flags & MULTIBYTE_OVERLAP_FLAG && length > 0)
    length -= (record.readUint8(length - 1) & OVERLAP_LENGTH_MASK) + 1;
  return record.readBytes(0, length);
}

/** Returns the decompressed markup. It stays in bytes, because links address it by byte position. */
export async function readMobiText(
  database: PalmDatabase,
  header: MobiHeader,
  task: ImportTask,
): Promise<Uint8Array> {
  const decompressRecord = createDecompressor(database, header);
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for (let index = 0; index < header.textRecordCount; index++) {
    const record = database.readRecord(header.firstTextRecordIndex + index);
    checkLimit('mobiTextRecordByteCount', record.bytes.length);
    const chunk = decompressRecord(removeTrailingEntries(record, header.trailingEntryFlags));
    checkLimit('mobiTextRecordByteCount', chunk.length);
    byteCount += chunk.length;
    checkLimit('inflatedEntryByteCount', byteCount);
    chunks.push(chunk);
    task.setProgress(index / header.textRecordCount, 0, DECOMPRESSION_END_FRACTION);
    await task.yieldIfDue();
  }
  return concatenateBytes(chunks);
}
