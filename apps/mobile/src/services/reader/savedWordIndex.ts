import { MAX_LOOKUP_WORD_COUNT, type Language, type SavedWord } from '@glosa/domain';
import { findWordAt, normalizeLookupKey, tokenizeText, type TextRange, type WordToken } from '@glosa/text';
import { shiftRange } from './selectWords';

export interface SavedWordIndex {
  language: Language;
  /** The look-up keys of the saved words, phrases and their inflected forms. */
  keys: Set<string>;
}

/** Normalizing is the main cost of an index, and a save changes one record. */
const lookupKeysByWord = new WeakMap<SavedWord, string>();

export function createSavedWordIndex(words: SavedWord[], language: Language): SavedWordIndex {
  const keys = new Set<string>();
  for (const word of words) {
    if (word.deletedAt !== null || word.sourceLang !== language) continue;
    const key = lookupKeysByWord.get(word) ?? normalizeLookupKey(word.text);
    lookupKeysByWord.set(word, key);
    keys.add(key);
    for (const form of word.grammar?.forms ?? []) keys.add(form);
  }
  return { language, keys };
}

/** Matches `homme` in `l’homme`, and `covered` in `moss-covered`. */
function findSavedParts(token: WordToken, { language, keys }: SavedWordIndex): TextRange[] {
  const word = /['’‐-]/.test(token.text) ? findWordAt(token.text, 0, language) : null;
  if (!word) return [];
  const parts = tokenizeText(word.text.replace(/[‐-]/g, ' ')).map((part) => ({
    ...part,
    ...shiftRange(part, word.start),
  }));
  return (keys.has(normalizeLookupKey(word.text)) ? [word] : parts)
    .filter((part) => keys.has(normalizeLookupKey(part.text)))
    .map((part) => shiftRange(part, token.start));
}

/** Returns the disjoint ranges of the saved words and phrases in `text`. The longest match wins. */
export function findSavedRanges(text: string, index: SavedWordIndex): TextRange[] {
  const tokens = tokenizeText(text).map((token) => ({ ...token, key: normalizeLookupKey(token.text) }));
  const ranges: TextRange[] = [];
  let matchedEnd = 0;
  tokens.forEach((token, tokenIndex) => {
    if (token.start < matchedEnd) return;
    let phraseKey = '';
    for (const { key, end } of tokens.slice(tokenIndex, tokenIndex + MAX_LOOKUP_WORD_COUNT)) {
      phraseKey = phraseKey === '' ? key : `${phraseKey} ${key}`;
      if (index.keys.has(phraseKey)) matchedEnd = end;
    }
    if (matchedEnd > token.start) ranges.push({ start: token.start, end: matchedEnd });
    else ranges.push(...findSavedParts(token, index));
  });
  return ranges;
}
