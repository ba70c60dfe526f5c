import { getKey, listIndexes, type Clause } from './clause';
import { isExcludedByNeighbors } from './englishExclusions';
import { AMBIGUOUS_PARTICLES, ARTICLES, canStartNounPhrase, POSSESSIVES } from './englishWords';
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
  walk side edge shoulder heel`);
const MAX_NOUN_PHRASE_LENGTH = 3;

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

/** True when the words of an expression only stand next to each other: `went up the hill`, `a look of`. */
export function isLiteralUse(
  clause: Clause,
  { entry, wordIndexes }: ClauseMatch,
  isSeparable: boolean,
): boolean {
  const firstIndex = Math.min(...wordIndexes);
  const lastIndex = Math.max(...wordIndexes);
  const previousKey = getKey(clause, firstIndex - 1);
  if (isExcludedByNeighbors(entry.lemma, previousKey, getKey(clause, lastIndex + 1))) return true;
  if (entry.partOfSpeech !== 'phrasalVerb') return false;

  // `her` is also an object: `made her give up`.
  const isNoun = ARTICLES.has(previousKey) || (POSSESSIVES.has(previousKey) && previousKey !== 'her');
  const isContiguous = lastIndex - firstIndex < wordIndexes.length;
  return isNoun || isParticleUsedAsPreposition(clause, entry.lemma, lastIndex, isSeparable && isContiguous);
}
