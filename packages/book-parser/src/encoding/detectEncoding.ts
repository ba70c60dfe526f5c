import { analyse } from 'chardet';
import iconv from 'iconv-lite';
import { readAscii } from '../bytes';

export const UTF_8 = 'utf-8';

/** chardet takes about 25 ms per KB on Hermes. */
const SAMPLE_BYTE_COUNT = 8 * 1024;
const DECLARATION_BYTE_COUNT = 512;
const ENCODING_DECLARATION = /<(?:\?xml[^>]*encoding|meta[^>]*charset)\s*=\s*["']?([\w-]+)/i;
const MAX_ASCII_BYTE = 0x7f;

/** Decoders by chardet's name. Windows-1252 is a superset of ISO-8859-1's printable characters. */
const LEGACY_ENCODINGS = new Map([
  ['windows-1250', 'windows-1250'],
  ['windows-1251', 'windows-1251'],
  ['windows-1252', 'windows-1252'],
  ['ISO-8859-1', 'windows-1252'],
  ['ISO-8859-2', 'iso-8859-2'],
  ['KOI8-R', 'koi8-u'],
]);
const DEFAULT_LEGACY_ENCODING = 'windows-1250';

function readByteOrderMark(bytes: Uint8Array): string | undefined {
  const prefix = readAscii(bytes, 0, 3);
  if (prefix === '\xEF\xBB\xBF') return UTF_8;
  if (prefix.startsWith('\xFF\xFE')) return 'utf-16le';
  return prefix.startsWith('\xFE\xFF') ? 'utf-16be' : undefined;
}

export function isValidUtf8(bytes: Uint8Array): boolean {
  try {
    new TextDecoder(UTF_8, { fatal: true }).decode(bytes, { stream: true });
    return true;
  } catch {
    // A fatal decoder reports invalid input by throwing.
    return false;
  }
}

function detectLegacyEncoding(bytes: Uint8Array): string {
  const startIndex = bytes.findIndex((byte) => byte > MAX_ASCII_BYTE);
  const matches = analyse(bytes.subarray(startIndex, startIndex + SAMPLE_BYTE_COUNT));
  return matches.flatMap(({ name }) => LEGACY_ENCODINGS.get(name) ?? [])[0] ?? DEFAULT_LEGACY_ENCODING;
}

export function detectTextEncoding(bytes: Uint8Array): string {
  return readByteOrderMark(bytes) ?? (isValidUtf8(bytes) ? UTF_8 : detectLegacyEncoding(bytes));
}

export function detectMarkupEncoding(bytes: Uint8Array): string {
  const declared = ENCODING_DECLARATION.exec(readAscii(bytes, 0, DECLARATION_BYTE_COUNT))?.[1]?.toLowerCase();
  // A declaration that is readable as ASCII cannot be in UTF-16.
  const isUsable = declared !== undefined && !declared.startsWith('utf-16') && iconv.encodingExists(declared);
  return isUsable ? (readByteOrderMark(bytes) ?? declared) : detectTextEncoding(bytes);
}
