import { normalizeLookupKey, tokenizeText, type TextRange } from '@glosa/text';

/** Only this many characters on each side of a tap are read, so that a long paragraph costs no more. */
const WINDOW_RADIUS = 200;
const CLAUSE_BOUNDARY = /\S/;

export interface ClauseWord extends TextRange {
  /** The look-up key. */
  key: string;
  isCapitalized: boolean;
}

/** The words between the punctuation marks on either side of a tapped word. */
export interface Clause {
  words: ClauseWord[];
  tappedIndex: number;
}

/** Returns the clause of the word that contains `offset`. It has no words when `offset` is outside a word. */
export function findClause(text: string, offset: number): Clause {
  const windowStart = Math.max(0, offset - WINDOW_RADIUS);
  const windowText = text.slice(windowStart, offset + WINDOW_RADIUS);
  const tokens = tokenizeText(windowText);
  const tappedIndex = tokens.findIndex(
    ({ start, end }) => windowStart + start <= offset && offset < windowStart + end,
  );
  if (tappedIndex === -1) return { words: [], tappedIndex };

  const startsClause = tokens.map(
    ({ start }, index) =>
      index === 0 || CLAUSE_BOUNDARY.test(windowText.slice(tokens[index - 1]?.end, start)),
  );
  const startIndex = startsClause.lastIndexOf(true, tappedIndex);
  const endIndex = [...startsClause, true].indexOf(true, tappedIndex + 1);
  const words = tokens.slice(startIndex, endIndex).map((token) => ({
    start: windowStart + token.start,
    end: windowStart + token.end,
    key: normalizeLookupKey(token.text),
    isCapitalized: /^\p{Lu}/u.test(token.text),
  }));
  return { words, tappedIndex: tappedIndex - startIndex };
}

/** Returns an empty string for an `index` outside the clause. */
export function getKey({ words }: Clause, index: number): string {
  return words[index]?.key ?? '';
}

/** Returns the integers from `start` up to, but not including, `end`. */
export function listIndexes(start: number, end: number): number[] {
  return Array.from({ length: end - start }, (_, index) => start + index);
}
