import type { Language } from '@glosa/domain';
import type { Word, WordGraph } from './wordGraph';

const CZECH_NEGATED_NON_INFINITIVE = /^ne\S+(?<!t|[oíé]ci)(?: s[ei])?$/;
const ENGLISH_NEGATION = / not\b|n't\b/;

/** `nechce` has no part of speech, because it is listed under the English phrase `does not want`. */
function isNegatedCzechVerbForm(word: Word, graph: WordGraph): boolean {
  if (!CZECH_NEGATED_NON_INFINITIVE.test(word.key)) return false;
  const [partOfSpeech] = word.partsOfSpeech;
  return partOfSpeech
    ? partOfSpeech === 'verb'
    : graph.listEdges(word).some(({ target }) => ENGLISH_NEGATION.test(target.text));
}

const INFLECTED_HEADWORD_TESTS: Partial<Record<Language, (word: Word, graph: WordGraph) => boolean>> = {
  // A possessive, listed as the translation of an adjective: `ship's`.
  en: ({ key }) => /^\S+'s$/.test(key),
  cs: isNegatedCzechVerbForm,
};

/** Removes the headwords that would keep a rewrite rule from reducing a form to its lemma. */
export function removeInflectedHeadwords(graph: WordGraph): void {
  const isInflected = INFLECTED_HEADWORD_TESTS[graph.language];
  if (!isInflected) return;
  for (const [key, words] of graph.vocabulary)
    if (words.every((word) => isInflected(word, graph)) && graph.getOwnSenses(key).length === 0)
      graph.deleteHeadword(key);
}
