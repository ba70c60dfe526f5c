import type { Language } from '@glosa/domain';
import { MAX_EXPRESSION_COUNT } from '@glosa/translator';
import { appendValue } from '../collections';
import type { StoredValue } from './encodeMorphology';
import type { WordGraph } from './wordGraph';

/** An open-data phrase counts as an expression when about two dictionaries list it. */
const MIN_EXPRESSION_EVIDENCE = 1.8;

/** Lists each expression under its least frequent word: own entries first, then by the dictionaries' evidence. */
export function* indexExpressions(graph: WordGraph, language: Language): Generator<StoredValue> {
  const vocabulary = graph.getVocabulary(language);
  const getLogFrequency = (key: string): number => vocabulary.get(key)?.[0]?.logFrequency ?? 0;
  const expressions = [...vocabulary]
    .filter(([key]) => key.includes(' '))
    .map(([key, [word]]) => ({
      key,
      isOwn: graph.getOwnSenses(language, key).length > 0,
      evidence: word?.evidence ?? 0,
    }))
    .filter(({ isOwn, evidence }) => isOwn || evidence >= MIN_EXPRESSION_EVIDENCE)
    .sort((left, right) => Number(right.isOwn) - Number(left.isOwn) || right.evidence - left.evidence);

  const keysByHeadWord = new Map<string, string[]>();
  for (const { key } of expressions) {
    const headWord = key
      .split(' ')
      .filter((word, index) => index === 0 || !/^one(?:'s|self)$/.test(word))
      .reduce((rarestWord, word) =>
        getLogFrequency(word) < getLogFrequency(rarestWord) ? word : rarestWord,
      );
    appendValue(keysByHeadWord, headWord, key);
  }
  for (const [headWord, keys] of keysByHeadWord)
    yield ['expressions', headWord, JSON.stringify(keys.slice(0, MAX_EXPRESSION_COUNT))];
}
