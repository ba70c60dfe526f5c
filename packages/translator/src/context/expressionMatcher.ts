import type { LexicalEntry, TranslateResponse } from '@glosa/domain';
import type { Clause } from './clause';

/** By look-up key. Null is a word without an entry, and a missing key is a word whose look-up failed. */
export type ResponsesByKey = ReadonlyMap<string, TranslateResponse | null>;

export interface ClauseMatch {
  entry: LexicalEntry;
  /** The clause's words that form the expression. */
  wordIndexes: number[];
}

/** One language's rules. */
export interface ExpressionMatcher {
  /** Returns the other words whose responses `findMatches` needs, the most important first. */
  listHeadIndexes: (clause: Clause) => number[];
  findMatches: (clause: Clause, responses: ResponsesByKey) => ClauseMatch[];
}

export function isVerb({ partOfSpeech }: LexicalEntry): boolean {
  return partOfSpeech === 'verb' || partOfSpeech === 'phrasalVerb';
}
