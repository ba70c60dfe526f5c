import type { LanguagePair } from '@glosa/domain';
import { normalizeLookupKey } from '@glosa/text';
import type { DictionarySource, RankedEntry } from '../src';

function createNounRow([lemma, translation]: [string, string]): [key: string, entries: RankedEntry[]] {
  const entry: RankedEntry = {
    lemma,
    partOfSpeech: 'noun',
    gender: null,
    pronunciation: null,
    translations: [translation],
    exactScore: 1,
    inflectedScore: 1,
  };
  return [normalizeLookupKey(lemma), [entry]];
}

/** Returns the source of an offline dictionary that has nouns and no morphology. */
export function createNounSource(
  pair: LanguagePair,
  translationsByLemma: Record<string, string>,
): DictionarySource {
  const entriesByKey = new Map(Object.entries(translationsByLemma).map(createNounRow));
  return {
    store: { pair, getEntries: (key) => entriesByKey.get(key) ?? [], getValue: () => null },
    listKeys: () => entriesByKey.keys(),
    notices: '# Lexicon sources\n\nTest data',
  };
}
