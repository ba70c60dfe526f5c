import type { Expression, Language, LexicalEntry, PartOfSpeech, TranslateResponse } from '@glosa/domain';
import { findClause, getKey, type Clause } from '../src/context/clause';
import { findExpression, listHeadKeys } from '../src/context/findExpression';

export interface TestLexicon {
  language: Language;
  entries: LexicalEntry[];
  expressions: Expression[];
  listHeadWords: (expressionKey: string) => string[];
}

/** `firstWordForms` lists, separated by spaces, the inflected forms of the lemma's first word. */
export function createEntry(
  lemma: string,
  partOfSpeech: PartOfSpeech,
  firstWordForms = '',
  isSeparable = false,
): Expression {
  const key = lemma.toLowerCase();
  const forms = [
    key,
    ...firstWordForms
      .split(' ')
      .filter(Boolean)
      .map((form) => key.replace(/^\S+/, form)),
  ];
  return { lemma, partOfSpeech, forms, isSeparable, gender: null, pronunciation: null, translations: ['-'] };
}

/** In `markedText`, `*` precedes the tapped word. */
export function findMarkedClause(markedText: string): Clause {
  return findClause(markedText.replace('*', ''), markedText.indexOf('*'));
}

function createResponse(
  { entries, expressions, listHeadWords }: TestLexicon,
  key: string,
): TranslateResponse {
  const lexicalEntries = entries.filter(({ forms }) => forms.includes(key));
  const lemmas = [key, ...lexicalEntries.map(({ lemma }) => lemma)];
  return {
    translation: '-',
    alternatives: [],
    lexicalEntries,
    expressions: expressions.filter(({ lemma }) =>
      listHeadWords(lemma).some((word) => lemmas.includes(word)),
    ),
    isWordByWord: false,
  };
}

/** Looks up only the words that the app would, and returns `<parts> = <lemma>` or null. */
export function tapMarkedWord(lexicon: TestLexicon, markedText: string, failedKey?: string): string | null {
  const clause = findMarkedClause(markedText);
  const keys = [getKey(clause, clause.tappedIndex), ...listHeadKeys(clause, lexicon.language)];
  const responses = new Map(
    keys.filter((key) => key !== failedKey).map((key) => [key, createResponse(lexicon, key)]),
  );
  const match = findExpression(clause, lexicon.language, responses);
  const text = markedText.replace('*', '');
  return (
    match &&
    `${match.ranges.map(({ start, end }) => text.slice(start, end)).join(' … ')} = ${match.entry.lemma}`
  );
}
