import type { Hyphenator } from './layoutOptions';

const SOFT_HYPHEN = '\u00AD';
const MIN_LETTERS_AFTER_HYPHEN = 3;
const MIN_HYPHENATED_LENGTH = 5;
/** Latin and Cyrillic letters, which are the scripts of the languages with hyphenation patterns. */
const LETTER_SEQUENCE = new RegExp(`[A-Za-zÀ-ÖØ-öø-žЀ-ґ]{${MIN_HYPHENATED_LENGTH},}`, 'g');
/** Dashes or a slash inside a word, unless closing punctuation follows. */
const INNER_DASHES = /[^-‐–—/“„«"‘(][-‐–—/]+(?=[^-‐–—/”’»"'),.;:!?\]\s])/g;
/** An added hyphen would read as a part of the address. */
const DOMAIN_NAME = /\w\.[a-z]{2}/;
/** A combining mark, a joiner or the second half of a surrogate pair. */
const CLUSTER_CONTINUATION = /\p{M}|\u200D|[\uDC00-\uDFFF]/u;

/** A position at which a line may end inside a word. */
export interface WordBreak {
  /** The number of the word's characters before the break. */
  length: number;
  addsHyphen: boolean;
}

export function findDashBreaks(word: string): WordBreak[] {
  if (word.search(INNER_DASHES) === -1) return [];
  return Array.from(word.matchAll(INNER_DASHES), (match) => ({
    length: match.index + match[0].length,
    addsHyphen: false,
  }));
}

export function findHyphenationBreaks(word: string, hyphenateWord: Hyphenator): WordBreak[] {
  const breaks: WordBreak[] = [];
  if (word.length < MIN_HYPHENATED_LENGTH || DOMAIN_NAME.test(word)) return breaks;
  for (const match of word.matchAll(LETTER_SEQUENCE)) {
    const maxLength = match.index + match[0].length - MIN_LETTERS_AFTER_HYPHEN;
    let length = match.index;
    for (const syllable of hyphenateWord(match[0]).split(SOFT_HYPHEN)) {
      length += syllable.length;
      if (length <= maxLength) breaks.push({ length, addsHyphen: true });
    }
  }
  return breaks;
}

/** The last resort for a word that is wider than a line. The end of `word` is the last break. */
export function findCharacterBreaks(word: string): WordBreak[] {
  const breaks: WordBreak[] = [];
  for (let length = 1; length <= word.length; length += 1) {
    if (!CLUSTER_CONTINUATION.test(word.charAt(length))) breaks.push({ length, addsHyphen: false });
  }
  return breaks;
}
