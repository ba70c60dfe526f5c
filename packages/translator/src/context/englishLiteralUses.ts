import { getKey, listIndexes, type Clause } from './clause';
import {
  AMBIGUOUS_PARTICLES,
  ARTICLES,
  BE_FORMS,
  canStartNounPhrase,
  DETERMINERS,
  isContentWord,
  OBJECT_PRONOUNS,
  POSSESSIVES,
  QUESTION_WORDS,
} from './englishWords';
import type { ClauseMatch } from './expressionMatcher';
import { createPhraseSet, createWordSet } from './wordSet';

/** Their last word takes an object, although they are not separable. */
const PREPOSITIONAL_VERBS =
  createPhraseSet(`abide by, call on, care about, check on, come across, count on, dawn on,
  dwell on, fall back on, get over, give off, go through, leave off, look down on, pick on, rely on, set about,
  strike up, take in, take on, watch over`);

/** After a particle, these nouns make it a preposition of place: `turned down the street`. */
const LOCATION_NOUNS =
  createWordSet(`hill hills slope mountain street streets road lane path avenue drive track
  stairs staircase steps ladder passage corridor hall room rooms door doorway gate window wall fence hedge bridge
  river stream valley field fields lawn grass garden yard wood woods forest floor ground table shelf chimney deck
  side edge shoulder heel`);
const MAX_NOUN_PHRASE_LENGTH = 3;

/** Their last word can modify the next one: `for good reasons`, `a little girl`. */
const IDIOMS_ENDING_IN_MODIFIER =
  createPhraseSet(`a little, above all, after all, all the same, as well, at all,
  at large, at most, for certain, for good, for the present, in common, in general, in particular, in private,
  in public, in short, of late, on one's own, on the whole, or so`);
/** Their last word can belong to a noun phrase that follows: `looked at all the books`. */
const IDIOMS_BEFORE_NO_DETERMINER = createPhraseSet(
  'above all, after all, all along, at all, come on, run out of',
);
/** Their last word is a literal noun before `of`: `at a distance of a mile`. */
const IDIOMS_BEFORE_NO_COMPLEMENT =
  createPhraseSet(`at a distance, at a time, at the moment, at most, by the way,
  for a change, in a row, in a sense, in a way, in a word, in the end, in time, on the way, on the whole`);

function hasLocationObject(clause: Clause, particleIndex: number): boolean {
  for (const index of listIndexes(particleIndex + 1, particleIndex + 1 + MAX_NOUN_PHRASE_LENGTH)) {
    const key = getKey(clause, index);
    if (!canStartNounPhrase(key)) return false;
    if (LOCATION_NOUNS.has(key)) return true;
  }
  return false;
}

function isParticleUsedAsPreposition(
  clause: Clause,
  lemma: string,
  particleIndex: number,
  canPrecedeObject: boolean,
): boolean {
  const particle = getKey(clause, particleIndex);
  const nextKey = getKey(clause, particleIndex + 1);
  if (particle === 'out') return nextKey === 'of';
  if (!AMBIGUOUS_PARTICLES.has(particle)) return false;
  // `up and down`, `in and out`
  if (nextKey === 'and' && /^(?:down|out|on|over|round)$/.test(getKey(clause, particleIndex + 2)))
    return true;
  if (!canStartNounPhrase(nextKey) || (particle === 'on' && nextKey.endsWith('ing'))) return false;
  return canPrecedeObject || PREPOSITIONAL_VERBS.has(lemma) ? hasLocationObject(clause, particleIndex) : true;
}

function belongsToNeighbour(lemma: string, previousKey: string, nextKey: string): boolean {
  if (lemma === 'used to')
    return (
      BE_FORMS.has(previousKey) ||
      /^(?:not|so|quite|well|become|became|grown)$/.test(previousKey) ||
      DETERMINERS.has(nextKey) ||
      OBJECT_PRONOUNS.has(nextKey)
    );
  if (lemma === 'as to') return !DETERMINERS.has(nextKey) && !QUESTION_WORDS.has(nextKey);
  return (
    (IDIOMS_ENDING_IN_MODIFIER.has(lemma) && isContentWord(nextKey) && !nextKey.endsWith('ed')) ||
    (IDIOMS_BEFORE_NO_DETERMINER.has(lemma) && DETERMINERS.has(nextKey)) ||
    (IDIOMS_BEFORE_NO_COMPLEMENT.has(lemma) && /^(?:of|that|which|when)$/.test(nextKey))
  );
}

/** True when the words of an expression only stand next to each other: `went up the hill`, `a look of`. */
export function isLiteralUse(
  clause: Clause,
  { entry, wordIndexes }: ClauseMatch,
  isSeparable: boolean,
): boolean {
  const firstIndex = Math.min(...wordIndexes);
  const lastIndex = Math.max(...wordIndexes);
  const previousKey = getKey(clause, firstIndex - 1);
  if (belongsToNeighbour(entry.lemma, previousKey, getKey(clause, lastIndex + 1))) return true;
  if (entry.partOfSpeech !== 'phrasalVerb') return false;

  // `her` is also an object: `made her give up`.
  const isNoun = ARTICLES.has(previousKey) || (POSSESSIVES.has(previousKey) && previousKey !== 'her');
  const isContiguous = lastIndex - firstIndex < wordIndexes.length;
  return isNoun || isParticleUsedAsPreposition(clause, entry.lemma, lastIndex, isSeparable && isContiguous);
}
