/** Invisible characters, and characters that the reading fonts lack. */
const REPLACEMENTS: Readonly<Record<string, string>> = {
  '\u2011': '-',
  '\u202F': '\u00A0',
  '\u2E3A': '——',
  '\u2E3B': '———',
  '\u21A9': '←',
};

/** A match without an entry in `REPLACEMENTS` is removed: controls, soft hyphens and zero-width marks. */
const REPLACED_CHARACTER =
  /[\uFE0E\0-\x08\x0B\x0E-\x1F\x7F-\x9F\u00AD\u200B\u2011\u202F\u2060\u21A9\u2E3A\u2E3B\uFEFF\uFFFC]/g;
const COLLAPSIBLE_WHITESPACE = /[ \t\n\f\r\u2028\u2029]{2,}|[\t\n\f\r\u2028\u2029]/g;

function normalizeCharacters(text: string): string {
  return text.replace(REPLACED_CHARACTER, (character) => REPLACEMENTS[character] ?? '').normalize('NFC');
}

/** Normalizes characters and collapses whitespace as HTML does: a no-break space is kept. */
export function normalizeText(text: string): string {
  return normalizeCharacters(text).replace(COLLAPSIBLE_WHITESPACE, ' ');
}

export function normalizeLabel(text: string): string {
  return normalizeText(text).trim();
}
