import type { Language } from '@glosa/domain';
import type { LexiconStore, RankedEntry } from './lexiconStore';
import { findLemmas } from './morphology';

/** `made up her mind` needs two substitutions to become `make up one's mind`. */
const MAX_SUBSTITUTION_COUNT = 2;
const MAX_SUBSTITUTES_PER_WORD = 3;

/** How a headword writes a pronoun. An empty string drops it, as the object in `gave it up`. */
const PRONOUN_SUBSTITUTES: Partial<Record<Language, [RegExp, string][]>> = {
  en: [
    [/^(?:my|your|his|her|its|our|their|thy)$/, "one's"],
    [/^(?:my|your|him|her|it|our|them|thy)sel(?:f|ves)$/, 'oneself'],
    [/^(?:me|you|him|her|it|us|them)$/, ''],
  ],
  de: [[/^(?:mich|dich|uns|euch)$/, 'sich']],
  fr: [[/^(?:me|te|nous|vous)$/, 'se']],
};
const REFLEXIVE_PARTICLE = /^(?:się|se|si|sich|mich|dich)$/;

function listSubstitutes(store: LexiconStore, word: string, isInnerWord: boolean): string[] {
  const pronouns = (PRONOUN_SUBSTITUTES[store.pair.source] ?? [])
    .filter(([pattern, substitute]) => pattern.test(word) && (substitute !== '' || isInnerWord))
    .map(([, substitute]) => substitute);
  // The lemma of `bał` is `bać się`, whose particle is already a word of the phrase.
  const lemmas = findLemmas(store, word).flatMap(({ key }) =>
    key.split(' ').filter((part) => !REFLEXIVE_PARTICLE.test(part)),
  );
  return [...new Set([...pronouns, ...lemmas])].slice(0, MAX_SUBSTITUTES_PER_WORD);
}

function listVariants(
  words: string[],
  substitutes: string[][],
  substitutionCount: number,
  startIndex = 0,
): string[][] {
  if (substitutionCount === 0) return [words];
  return substitutes.flatMap((wordSubstitutes, index) =>
    index < startIndex
      ? []
      : wordSubstitutes.flatMap((substitute) => {
          const variant = words.map((word, wordIndex) => (wordIndex === index ? substitute : word));
          return listVariants(variant, substitutes, substitutionCount - 1, index + 1);
        }),
  );
}

/** Returns the entries of the exact phrase, or else of its closest lemmatized form. */
export function findPhraseEntries(store: LexiconStore, words: string[]): RankedEntry[] {
  const substitutes = words.map((word, index) =>
    listSubstitutes(store, word, index > 0 && index < words.length - 1),
  );
  const hasFreeOrder = words.length === 2 && words.some((word) => REFLEXIVE_PARTICLE.test(word));
  for (let substitutionCount = 0; substitutionCount <= MAX_SUBSTITUTION_COUNT; substitutionCount++) {
    const entries = listVariants(words, substitutes, substitutionCount)
      .flatMap((variant) => (hasFreeOrder ? [variant, [...variant].reverse()] : [variant]))
      .flatMap((variant) => store.getEntries(variant.filter(Boolean).join(' ')));
    if (entries.length > 0) return entries.sort((left, right) => right.exactScore - left.exactScore);
  }
  return [];
}
