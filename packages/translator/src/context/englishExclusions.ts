import {
  BE_FORMS,
  CONJUNCTIONS,
  DETERMINERS,
  isContentWord,
  OBJECT_PRONOUNS,
  QUESTION_WORDS,
} from './englishWords';
import { createPhraseSet } from './wordSet';

/** An empty key is the start or the end of the clause. */
type NeighborPredicate = (previousKey: string, nextKey: string) => boolean;

interface Exclusion {
  lemmas: ReadonlySet<string>;
  isExcluded: NeighborPredicate;
}

function defineExclusion(lemmas: string, isExcluded: NeighborPredicate): Exclusion {
  return { lemmas: createPhraseSet(lemmas), isExcluded };
}

/** Each comment gives a false match that the exclusion prevents. */
const EXCLUSIONS: Exclusion[] = [
  // `for good reasons`
  defineExclusion(
    `a little, above all, after all, all the same, as well, at all, at large, at most, for certain, for good,
    for the present, in common, in general, in particular, in private, in public, in short, of late, on one's own,
    on the whole, or so`,
    (_previousKey, nextKey) => isContentWord(nextKey) && !/...ed$/.test(nextKey),
  ),
  // `a little one`
  defineExclusion('a little', (_previousKey, nextKey) => nextKey === 'one' || nextKey === 'while'),
  // `looked at all the books`
  defineExclusion(
    'above all, after all, all along, at all, had better, have to, run out of, used to',
    (_previousKey, nextKey) => DETERMINERS.has(nextKey) || OBJECT_PRONOUNS.has(nextKey),
  ),
  // `at a distance of a mile`
  defineExclusion(
    `at a distance, at a time, at the moment, at most, by the way, for a change, in a moment, in a row, in a sense,
    in a way, in a word, in the end, in time, on the way, on the whole`,
    (_previousKey, nextKey) => /^(?:of|that|which|when)$/.test(nextKey),
  ),
  // `wanted to be sure`, `night came on`
  defineExclusion(
    'come on, let alone, no way, now that, to be honest, to be sure, to tell the truth',
    (previousKey) => previousKey !== '' && !CONJUNCTIONS.has(previousKey),
  ),
  // `was used to cut bread`
  defineExclusion(
    'used to',
    (previousKey) => BE_FORMS.has(previousKey) || /^(?:not|so|quite|well|bec[ao]me|grown)$/.test(previousKey),
  ),
  // `so kind as to help`
  defineExclusion(
    'as to',
    (_previousKey, nextKey) => !DETERMINERS.has(nextKey) && !QUESTION_WORDS.has(nextKey),
  ),
  // `so far from home`
  defineExclusion('so far', (_previousKey, nextKey) => /^(?:as|from|away|off|that)$/.test(nextKey)),
  // `the best place on earth`
  defineExclusion('on earth', (previousKey) => !QUESTION_WORDS.has(previousKey)),
  // `a matter of course`
  defineExclusion('of course', (previousKey) => previousKey === 'matter'),
];

/** True when the word before or after an expression shows that its words have their separate meanings. */
export function isExcludedByNeighbors(lemma: string, previousKey: string, nextKey: string): boolean {
  return EXCLUSIONS.some(({ lemmas, isExcluded }) => lemmas.has(lemma) && isExcluded(previousKey, nextKey));
}
