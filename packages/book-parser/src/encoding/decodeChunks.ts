import { Buffer } from 'buffer';
import iconv from 'iconv-lite';
import { UTF_8 } from './detectEncoding';

/** Parsing a chunk of this size takes about 10 ms on Hermes. */
const CHUNK_BYTE_COUNT = 16 * 1024;

export interface TextChunk {
  text: string;
  /** The fraction of the input that has been decoded. */
  fraction: number;
}

function createDecoder(encoding: string): (bytes: Uint8Array) => string {
  if (encoding === UTF_8) {
    const decoder = new TextDecoder();
    return (bytes) => decoder.decode(bytes, { stream: true });
  }
  const decoder = iconv.getDecoder(encoding);
  return (bytes) => decoder.write(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
}

/** Decodes lazily, so that the caller can yield between chunks and never holds the whole text. */
export function* decodeChunks(bytes: Uint8Array, encoding: string): Generator<TextChunk> {
  const decodeBytes = createDecoder(encoding);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    const endOffset = Math.min(offset + CHUNK_BYTE_COUNT, bytes.length);
    yield { text: decodeBytes(bytes.subarray(offset, endOffset)), fraction: endOffset / bytes.length };
  }
}
