import type { LanguagePair } from '@glosa/domain';
import { normalizeLookupKey } from '@glosa/text';
import type { DictionarySource, RankedEntry } from '../src';

function encodeNoun([lemma, translation]: [string, string]): [key: string, value: string] {
  const entry: RankedEntry = {
    lemma,
    partOfSpeech: 'noun',
    gender: null,
    pronunciation: null,
    translations: [translation],
    exactScore: 1,
    inflectedScore: 1,
  };
  return [normalizeLookupKey(lemma), JSON.stringify([entry])];
}

/** Returns the source of an offline dictionary that has nouns and no morphology. */
export function createNounSource(
  pair: LanguagePair,
  translationsByLemma: Record<string, string>,
): DictionarySource {
  const valuesByKey = new Map(Object.entries(translationsByLemma).map(encodeNoun));
  return {
    store: { pair, getValue: (table, key) => (table === 'entries' ? (valuesByKey.get(key) ?? null) : null) },
    listKeys: () => valuesByKey.keys(),
    notices: '# Lexicon sources\n\nTest data',
  };
}
