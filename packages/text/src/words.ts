import type { TextRange } from './textRange';

export interface WordToken extends TextRange {
  text: string;
}

/** Letters and digits, joined by single inner apostrophes or hyphens. U+02BC is itself a letter. */
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*(?:['’\-‐‑][\p{L}\p{N}][\p{L}\p{N}\p{M}]*)*/gu;

/** Elided articles, pronouns and prepositions by language. The lookaheads keep lexicalized forms whole. */
const ELISION_PATTERNS: Partial<Record<string, RegExp>> = {
  fr: /^(?!d['’](?:abord|accord|ailleurs|après|habitude)$)(?:[cdjlmnst]|(?:jus|lors|puis|quoi)?qu)['’]/i,
  it: /^(?!d['’](?:accordo|altronde)$)(?:[cdlmnstv]|ch|un|(?:a|da|de|ne|su|co|que)ll|quest|senz)['’]/i,
};

export function tokenizeText(text: string): WordToken[] {
  // `matchAll` would copy the pattern on each call.
  const tokens: WordToken[] = [];
  for (let match = WORD_PATTERN.exec(text); match; match = WORD_PATTERN.exec(text))
    tokens.push({ text: match[0], start: match.index, end: WORD_PATTERN.lastIndex });
  return tokens;
}

/** Returns the word that contains `offset`, without an elided prefix of `language` (`l’homme` -> `homme`). */
export function findWordAt(text: string, offset: number, language: string): WordToken | null {
  const token = tokenizeText(text).find(({ start, end }) => start <= offset && offset < end);
  if (!token) return null;
  const prefixLength = ELISION_PATTERNS[language]?.exec(token.text)?.[0].length ?? 0;
  return { text: token.text.slice(prefixLength), start: token.start + prefixLength, end: token.end };
}
