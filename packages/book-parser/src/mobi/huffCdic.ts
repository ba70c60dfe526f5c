import { BookParseError } from '../bookParseError';
import { concatenateBytes } from '../bytes';
import { checkLimit } from '../limits';
import type { BinaryRecord } from './binaryRecord';
import type { PalmDatabase } from './palmDatabase';

// The HUFF record holds canonical Huffman tables, and each code selects a phrase of the CDIC records:
// https://wiki.mobileread.com/wiki/MOBI
const PREFIX_TABLE_POINTER_OFFSET = 8;
const RANGE_TABLE_POINTER_OFFSET = 12;
const PREFIX_COUNT = 256;
/** A prefix table entry is 24 bits of maximum code, a terminal flag and 5 bits of code length. */
const CODE_LENGTH_MASK = 0x1f;
const TERMINAL_FLAG = 0x80;
const MAX_CODE_LENGTH = 32;
const INDEX_BIT_COUNT_OFFSET = 12;
const CDIC_HEADER_LENGTH = 16;
const LITERAL_PHRASE_FLAG = 0x8000;
const MAX_PHRASE_DEPTH = 32;

/** Returns the 32 bits from `bitOffset`, padded with zeros past the end. */
function peekBits(bytes: Uint8Array, bitOffset: number): number {
  const offset = bitOffset >> 3;
  const shift = bitOffset & 7;
  const word =
    ((bytes[offset] ?? 0) << 24) |
    ((bytes[offset + 1] ?? 0) << 16) |
    ((bytes[offset + 2] ?? 0) << 8) |
    (bytes[offset + 3] ?? 0);
  return ((word << shift) | ((bytes[offset + 4] ?? 0) >> (8 - shift))) >>> 0;
}

export class HuffCdicDecoder {
  private readonly prefixTable: number[];
  /** Indexed by code length minus 1. */
  private readonly codeRanges: { minCode: number; maxCode: number }[];
  private readonly dictionaries: BinaryRecord[] = [];
  private readonly expandedPhrases = new Map<number, Uint8Array>();

  constructor(database: PalmDatabase, huffRecordIndex: number, recordCount: number) {
    const huff = database.readRecord(huffRecordIndex, 'HUFF');
    const prefixOffset = huff.readUint32(PREFIX_TABLE_POINTER_OFFSET);
    const rangeOffset = huff.readUint32(RANGE_TABLE_POINTER_OFFSET);
    this.prefixTable = Array.from({ length: PREFIX_COUNT }, (_, index) =>
      huff.readUint32(prefixOffset + index * 4),
    );
    this.codeRanges = Array.from({ length: MAX_CODE_LENGTH }, (_, index) => ({
      minCode: huff.readUint32(rangeOffset + index * 8),
      maxCode: huff.readUint32(rangeOffset + index * 8 + 4),
    }));
    for (let index = 1; index < recordCount; index++) {
      this.dictionaries.push(database.readRecord(huffRecordIndex + index, 'CDIC'));
    }
  }

  decompressBytes(input: Uint8Array, depth = 0): Uint8Array {
    const phrases: Uint8Array[] = [];
    let byteCount = 0;
    for (let bitOffset = 0; ;) {
      const bits = peekBits(input, bitOffset);
      const prefixEntry = this.prefixTable[bits >>> 24] ?? 0;
      let codeLength = prefixEntry & CODE_LENGTH_MASK;
      if (codeLength === 0)
        throw new BookParseError('corrupt_book', 'The HUFF record has a code of length 0');
      let maxCode = prefixEntry >>> 8;
      if (!(prefixEntry & TERMINAL_FLAG)) {
        while (bits >>> (MAX_CODE_LENGTH - codeLength) < (this.codeRanges[codeLength - 1]?.minCode ?? 0))
          codeLength++;
        maxCode = this.codeRanges[codeLength - 1]?.maxCode ?? 0;
      }
      bitOffset += codeLength;
      if (bitOffset > input.length * 8) return concatenateBytes(phrases);

      const phraseIndex = maxCode - (bits >>> (MAX_CODE_LENGTH - codeLength));
      const phrase = this.expandedPhrases.get(phraseIndex) ?? this.expandPhrase(phraseIndex, depth);
      byteCount += phrase.length;
      checkLimit('mobiTextRecordByteCount', byteCount);
      phrases.push(phrase);
    }
  }

  /** A phrase is either literal or compressed in turn. */
  private expandPhrase(phraseIndex: number, depth: number): Uint8Array {
    const phraseCountPerRecord = 2 ** (this.dictionaries[0]?.readUint32(INDEX_BIT_COUNT_OFFSET) ?? 0);
    const dictionary = this.dictionaries[Math.floor(phraseIndex / phraseCountPerRecord)];
    if (!dictionary || depth > MAX_PHRASE_DEPTH) {
      throw new BookParseError('corrupt_book', `CDIC phrase ${phraseIndex} is missing or contains itself`);
    }
    const offset =
      CDIC_HEADER_LENGTH +
      dictionary.readUint16(CDIC_HEADER_LENGTH + (phraseIndex % phraseCountPerRecord) * 2);
    const lengthField = dictionary.readUint16(offset);
    const bytes = dictionary.readBytes(offset + 2, lengthField & ~LITERAL_PHRASE_FLAG);
    const phrase = lengthField & LITERAL_PHRASE_FLAG ? bytes : this.decompressBytes(bytes, depth + 1);
    this.expandedPhrases.set(phraseIndex, phrase);
    return phrase;
  }
}
