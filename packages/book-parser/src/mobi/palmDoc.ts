import { BookParseError } from '../bookParseError';

// https://wiki.mobileread.com/wiki/PalmDOC
const MAX_LITERAL_RUN_CODE = 0x08;
const MIN_BACK_REFERENCE_CODE = 0x80;
const MIN_SPACE_PAIR_CODE = 0xc0;
const ASCII_MASK = 0x7f;
const SPACE = 0x20;
/** A back reference is 2 marker bits, 11 bits of distance and 3 bits of length. */
const DISTANCE_MASK = 0x7ff;
const LENGTH_BIT_COUNT = 3;
const LENGTH_MASK = 0x07;
const MIN_MATCH_LENGTH = 3;
/** Two bytes expand to at most 10. */
const MAX_EXPANSION_RATIO = 5;

export function decompressPalmDoc(input: Uint8Array): Uint8Array {
  const output = new Uint8Array(input.length * MAX_EXPANSION_RATIO);
  let outputLength = 0;
  let offset = 0;
  while (offset < input.length) {
    const code = input[offset++] ?? 0;
    if (code >= MIN_SPACE_PAIR_CODE) {
      output[outputLength++] = SPACE;
      output[outputLength++] = code & ASCII_MASK;
    } else if (code >= MIN_BACK_REFERENCE_CODE) {
      const pair = (code << 8) | (input[offset++] ?? 0);
      const distance = (pair >> LENGTH_BIT_COUNT) & DISTANCE_MASK;
      if (distance > outputLength) {
        throw new BookParseError(
          'corrupt_book',
          `distance must be at most ${outputLength}, received ${distance}`,
        );
      }
      const endLength = outputLength + (pair & LENGTH_MASK) + MIN_MATCH_LENGTH;
      for (; outputLength < endLength; outputLength++)
        output[outputLength] = output[outputLength - distance] ?? 0;
    } else if (code > MAX_LITERAL_RUN_CODE || code === 0) {
      output[outputLength++] = code;
    } else {
      const endOffset = Math.min(offset + code, input.length);
      while (offset < endOffset) output[outputLength++] = input[offset++] ?? 0;
    }
  }
  return output.slice(0, outputLength);
}
