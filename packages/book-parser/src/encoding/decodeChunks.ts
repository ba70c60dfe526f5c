import { Buffer } from 'buffer';
import iconv from 'iconv-lite';
import { detectEncoding, detectUtf16, UTF_8 } from './detectEncoding';

/** Small enough to parse well within one time slice on Hermes. */
export const CHUNK_BYTE_COUNT = 16 * 1024;

const MAX_ASCII_BYTE = 0x7f;

interface TextChunk {
  text: string;
  /** The fraction of the input that has been decoded. */
  fraction: number;
}

interface EncodingOptions {
  /** Used without a check, unless the bytes are UTF-16. */
  trustedEncoding?: string;
  /** Used unless the bytes contradict it, as they do after an editor has saved the file in another encoding. */
  declaredEncoding?: string;
}

/** The decoder keeps an incomplete character for its next call. */
export function createDecoder(encoding: string): (bytes: Uint8Array) => string {
  if (encoding === UTF_8) {
    const decoder = new TextDecoder();
    return (bytes) => decoder.decode(bytes, { stream: true });
  }
  const decoder = iconv.getDecoder(encoding);
  return (bytes) => decoder.write(Buffer.from(bytes));
}

/** Decodes lazily, so that the caller can yield between chunks. The first non-ASCII bytes decide the encoding. */
export function* decodeChunks(bytes: Uint8Array, options: EncodingOptions = {}): Generator<TextChunk> {
  let encoding = detectUtf16(bytes) ?? options.trustedEncoding;
  let decodeBytes = createDecoder(encoding ?? UTF_8);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    const chunk = bytes.subarray(offset, offset + CHUNK_BYTE_COUNT);
    let text = decodeBytes(chunk);
    if (encoding === undefined && (text.length !== chunk.length || text.includes('\uFFFD'))) {
      const nonAsciiOffset = offset + chunk.findIndex((byte) => byte > MAX_ASCII_BYTE);
      encoding = detectEncoding(bytes.subarray(nonAsciiOffset), options.declaredEncoding);
      decodeBytes = createDecoder(encoding);
      text = decodeBytes(chunk);
    }
    yield { text, fraction: (offset + chunk.length) / bytes.length };
  }
}
