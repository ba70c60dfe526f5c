import type { Language } from '@glosa/domain';
import type { Word, WordGraph } from './wordGraph';

const INFLECTED_HEADWORD_TESTS: Partial<Record<Language, (word: Word) => boolean>> = {
  // A possessive, listed as the translation of an adjective: `ship's`.
  en: ({ key }) => /^\S+'s$/.test(key),
  // A negated verb other than an infinitive: `nechce`, listed as `does not want`.
  cs: ({ key, partsOfSpeech }) => partsOfSpeech[0] === 'verb' && /^ne\S+(?<!t|[oíé]ci)$/.test(key),
};

/** Removes the headwords that would keep a rewrite rule from reducing a form to its lemma. */
export function removeInflectedHeadwords(graph: WordGraph): void {
  const isInflected = INFLECTED_HEADWORD_TESTS[graph.language];
  if (!isInflected) return;
  for (const [key, words] of graph.vocabulary)
    if (words.every(isInflected) && graph.getOwnSenses(key).length === 0) graph.vocabulary.delete(key);
}
