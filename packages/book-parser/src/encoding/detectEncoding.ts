import { analyse } from 'chardet';
import iconv from 'iconv-lite';
import { readAscii } from '../bytes';

export const UTF_8 = 'utf-8';

/** chardet takes about 25 ms per KB on Hermes. */
const SAMPLE_BYTE_COUNT = 8 * 1024;
const PREFIX_BYTE_COUNT = 512;
const ENCODING_DECLARATION = /<(?:\?xml[^>]*encoding|meta[^>]*charset)\s*=\s*["']?([\w-]+)/i;
/** In UTF-16 text of any alphabet, the spaces alone put a zero byte in more code units than this. */
const MIN_ZERO_BYTE_RATIO = 0.05;
/** Text with at least this many valid sequences per invalid one is damaged UTF-8, not a legacy encoding. */
const MIN_VALID_SEQUENCE_RATIO = 4;

/** chardet confuses related encodings in a short sample, so the less common ones require a minimum length. */
const LEGACY_ENCODINGS = [
  { encoding: 'iso-8859-2', chardetNames: ['ISO-8859-2'], minByteCount: 800 },
  { encoding: 'koi8-u', chardetNames: ['KOI8-R'], minByteCount: 800 },
  { encoding: 'windows-1252', chardetNames: ['windows-1252', 'ISO-8859-1'], minByteCount: 200 },
  { encoding: 'windows-1251', chardetNames: ['windows-1251'], minByteCount: 0 },
  { encoding: 'windows-1250', chardetNames: ['windows-1250', 'ISO-8859-2'], minByteCount: 0 },
];
const DEFAULT_LEGACY_ENCODING = 'windows-1250';

/** Recognizes UTF-16 by its byte order mark, or else by the position of its zero bytes. */
export function detectUtf16(bytes: Uint8Array): string | undefined {
  const byteOrderMark = readAscii(bytes, 0, 2);
  if (byteOrderMark === '\xFF\xFE') return 'utf-16le';
  if (byteOrderMark === '\xFE\xFF') return 'utf-16be';
  const prefix = bytes.subarray(0, PREFIX_BYTE_COUNT);
  if (!prefix.includes(0)) return undefined;
  const oddZeroExcess = prefix.reduce(
    (sum, byte, index) => (byte === 0 ? sum + (index % 2 ? 1 : -1) : sum),
    0,
  );
  if (Math.abs(oddZeroExcess) <= (prefix.length / 2) * MIN_ZERO_BYTE_RATIO + 1) return undefined;
  return oddZeroExcess > 0 ? 'utf-16le' : 'utf-16be';
}

export function readDeclaredEncoding(markupBytes: Uint8Array): string | undefined {
  const name = ENCODING_DECLARATION.exec(readAscii(markupBytes, 0, PREFIX_BYTE_COUNT))?.[1]?.toLowerCase();
  // A declaration that is readable as ASCII cannot be in UTF-16.
  return name && !name.startsWith('utf-16') && iconv.encodingExists(name) ? name : undefined;
}

function isUtf8(sample: Uint8Array): boolean {
  const text = new TextDecoder(UTF_8, { ignoreBOM: true }).decode(sample, { stream: true });
  const invalidCount = text.match(/\uFFFD/g)?.length ?? 0;
  const validCount = text.match(/[\u0080-\uFFFC]/g)?.length ?? 0;
  return validCount > invalidCount * MIN_VALID_SEQUENCE_RATIO;
}

/** `bytes` must start at the first non-ASCII byte of the text. */
export function detectEncoding(bytes: Uint8Array, declaredEncoding: string | undefined): string {
  const sample = bytes.subarray(0, SAMPLE_BYTE_COUNT);
  if (isUtf8(sample)) return UTF_8;
  if (declaredEncoding !== undefined && declaredEncoding !== UTF_8) return declaredEncoding;
  const candidates = LEGACY_ENCODINGS.filter(({ minByteCount }) => sample.length >= minByteCount);
  const [bestMatch] = analyse(sample).flatMap(({ name }) =>
    candidates.filter(({ chardetNames }) => chardetNames.includes(name)),
  );
  return bestMatch?.encoding ?? DEFAULT_LEGACY_ENCODING;
}
