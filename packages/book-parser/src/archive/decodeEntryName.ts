import { createDecoder } from '../encoding/decodeChunks';

/** Code page 866 lacks the Ukrainian і, so names have a Latin i in its place. */
const MIXED_SCRIPT = /[a-hj-z][^ -~]|[^ -~][a-hj-z]/i;
const CAPITAL_INSIDE_WORD = /\p{Ll}(?![A-Z])\p{Lu}/u;

/**
 * Decodes a name without the UTF-8 flag. macOS writes UTF-8, and Windows the system's DOS code page, which the
 * archive does not record: the first of Cyrillic, Central European and Western that spells plausible words.
 */
export function decodeEntryName(bytes: Uint8Array): string {
  const utf8Name = new TextDecoder().decode(bytes);
  if (!utf8Name.includes('\uFFFD')) return utf8Name;
  const cyrillicName = createDecoder('cp866')(bytes);
  if (!MIXED_SCRIPT.test(cyrillicName)) return cyrillicName;
  const centralEuropeanName = createDecoder('cp852')(bytes);
  return CAPITAL_INSIDE_WORD.test(centralEuropeanName) ? createDecoder('cp850')(bytes) : centralEuropeanName;
}
