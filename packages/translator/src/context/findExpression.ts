import type { Language, LexicalEntry } from '@glosa/domain';
import type { TextRange } from '@glosa/text';
import { getKey, type Clause } from './clause';
import { ENGLISH_MATCHER } from './englishExpressions';
import type { ExpressionMatcher, ResponsesByKey } from './expressionMatcher';
import { CZECH_MATCHER, POLISH_MATCHER } from './reflexiveVerbs';
import { GERMAN_MATCHER } from './separableVerbs';

/** Bounds the look-ups that one tap adds to that of the tapped word. */
const MAX_HEAD_KEY_COUNT = 4;

const MATCHERS: Partial<Record<Language, ExpressionMatcher>> = {
  en: ENGLISH_MATCHER,
  de: GERMAN_MATCHER,
  pl: POLISH_MATCHER,
  cs: CZECH_MATCHER,
};

export interface ExpressionMatch {
  entry: LexicalEntry;
  /** In text order. Adjacent words share one range. */
  ranges: TextRange[];
}

/** Returns the look-up keys of the other words under which the tapped word's expression can be indexed. */
export function listHeadKeys(clause: Clause, language: Language): string[] {
  const keys = new Set(MATCHERS[language]?.listHeadIndexes(clause).map((index) => getKey(clause, index)));
  keys.delete(getKey(clause, clause.tappedIndex));
  return [...keys].slice(0, MAX_HEAD_KEY_COUNT);
}

function createRanges({ words }: Clause, wordIndexes: number[]): TextRange[] {
  const ranges: TextRange[] = [];
  words.forEach(({ start, end }, index) => {
    if (!wordIndexes.includes(index)) return;
    const adjacentRange = wordIndexes.includes(index - 1) ? ranges.pop() : undefined;
    ranges.push({ start: adjacentRange?.start ?? start, end });
  });
  return ranges;
}

/**
 * Returns the longest expression that includes the tapped word. `responses` holds the responses of the tapped
 * word and of `listHeadKeys`.
 */
export function findExpression(
  clause: Clause,
  language: Language,
  responses: ResponsesByKey,
): ExpressionMatch | null {
  const [match] = (MATCHERS[language]?.findMatches(clause, responses) ?? [])
    .filter(({ wordIndexes }) => wordIndexes.includes(clause.tappedIndex))
    .sort((left, right) => right.wordIndexes.length - left.wordIndexes.length);
  return match ? { entry: match.entry, ranges: createRanges(clause, match.wordIndexes) } : null;
}
