/** Characters that Unicode decomposition does not reduce to a plain form. */
const PLAIN_FORMS: Record<string, string> = {
  ł: 'l',
  đ: 'd',
  ø: 'o',
  ß: 'ss',
  œ: 'oe',
  æ: 'ae',
  '’': "'",
  ʼ: "'",
};
const FOLDED_CHARACTERS = new RegExp(`[\\u0300-\\u036F]|[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/** Removes letter case and accents, so that `zolw` matches `Żółw`. The length can change. */
export function foldSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(FOLDED_CHARACTERS, (character) => PLAIN_FORMS[character] ?? '');
}
