import { createDecoder } from '../encoding/decodeChunks';

/** Box drawing, or Latin next to Cyrillic. Code page 866 lacks the Ukrainian і, so a Latin i stands in for it. */
const IMPLAUSIBLE_CYRILLIC = /[─-▓]|[a-hj-z]i?[^ -~]|[^ -~]i?[a-hj-z]/i;
const CAPITAL_INSIDE_WORD = /\p{Ll}(?![A-Z])\p{Lu}/u;

/**
 * Decodes a name without the UTF-8 flag. macOS writes UTF-8, and Windows the system's DOS code page, which the
 * archive does not record: the first of Cyrillic, Central European and Western that spells plausible words.
 */
export function decodeEntryName(bytes: Uint8Array): string {
  const utf8Name = new TextDecoder().decode(bytes);
  if (!utf8Name.includes('\uFFFD')) return utf8Name;
  const cyrillicName = createDecoder('cp866')(bytes);
  if (!IMPLAUSIBLE_CYRILLIC.test(cyrillicName)) return cyrillicName;
  const centralEuropeanName = createDecoder('cp852')(bytes);
  return CAPITAL_INSIDE_WORD.test(centralEuropeanName) ? createDecoder('cp850')(bytes) : centralEuropeanName;
}
