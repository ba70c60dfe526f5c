import type { Expression } from '@glosa/domain';
import { getKey, listIndexes, type Clause } from './clause';
import { isLiteralUse } from './englishLiteralUses';
import {
  DETERMINERS,
  isContentWord,
  isDependentWord,
  isPossessive,
  MODAL_VERBS,
  OBJECT_PRONOUNS,
  REFLEXIVE_PRONOUNS,
  SUBJECT_PRONOUNS,
} from './englishWords';
import { isVerb, type ClauseMatch, type ExpressionMatcher, type ResponsesByKey } from './expressionMatcher';

/** `put his old coat on` */
const MAX_OBJECT_LENGTH = 3;
/** A particle after these words does not belong to their verb: `made his way out`, `let her go out`. */
const COMPLETE_VERB_PHRASE = / (?:way|mind)$|^let\w* her ./;

/** True when the words from `startIndex` up to `endIndex` can stand between a verb and its particle. */
function isObject(clause: Clause, startIndex: number, endIndex: number): boolean {
  const [firstWord, ...otherWords] = clause.words.slice(startIndex, endIndex);
  const verbPhrase = listIndexes(startIndex - 1, endIndex).map((index) => getKey(clause, index));
  if (!firstWord || COMPLETE_VERB_PHRASE.test(verbPhrase.join(' '))) return false;
  const { key, isCapitalized } = firstWord;
  if (OBJECT_PRONOUNS.has(key) && otherWords.every((word) => /^(?:all|both)$/.test(word.key))) return true;
  if (DETERMINERS.has(key) || isPossessive(key)) {
    return (
      otherWords.length > 0 && otherWords.every((word) => isContentWord(word.key) || word.key === 'things')
    );
  }
  return isCapitalized && isContentWord(key) && otherWords.every((word) => word.isCapitalized);
}

function matchesParts(clause: Clause, startIndex: number, parts: string[]): boolean {
  return parts.every((part, index) => {
    const key = getKey(clause, startIndex + index);
    if (part === "one's") return isPossessive(key);
    return part === 'oneself' ? REFLEXIVE_PRONOUNS.has(key) : key === part;
  });
}

function findOccurrences(clause: Clause, { isSeparable, ...entry }: Expression): ClauseMatch[] {
  const [firstPart, ...otherParts] = entry.lemma.toLowerCase().split(' ');
  const firstKeys = [firstPart, ...entry.forms.map((form) => form.split(' ')[0])];
  return clause.words.flatMap(({ key }, firstIndex) => {
    if (!firstKeys.includes(key)) return [];
    const objectIndex = firstIndex + 1;
    const secondIndex = listIndexes(
      objectIndex,
      objectIndex + 1 + (isSeparable ? MAX_OBJECT_LENGTH : 0),
    ).find(
      (index) =>
        matchesParts(clause, index, otherParts) &&
        (index === objectIndex || isObject(clause, objectIndex, index)),
    );
    if (secondIndex === undefined) return [];
    const match = {
      entry,
      wordIndexes: [firstIndex, ...listIndexes(secondIndex, secondIndex + otherParts.length)],
    };
    return isLiteralUse(clause, match, isSeparable) ? [] : [match];
  });
}

/** A word that is usually not a verb (`hand`, `head`, `back`) starts a phrasal verb only where a verb must stand. */
function hasUnlikelyVerb(
  clause: Clause,
  { entry, wordIndexes }: ClauseMatch,
  responses: ResponsesByKey,
): boolean {
  const verbIndex = Math.min(...wordIndexes);
  const verbKey = getKey(clause, verbIndex);
  const likeliestEntry = responses.get(verbKey)?.lexicalEntries[0];
  if (entry.partOfSpeech !== 'phrasalVerb' || !likeliestEntry || isVerb(likeliestEntry)) return false;
  const isBaseForm = entry.lemma.startsWith(`${verbKey.replace(/(?<!s)s$/, '')} `);
  const previousKey = getKey(clause, verbIndex - 1);
  return (
    isBaseForm &&
    !SUBJECT_PRONOUNS.has(previousKey) &&
    !MODAL_VERBS.has(previousKey) &&
    !/^(?:|to|not|you|please)$/.test(previousKey)
  );
}

function findMatches(clause: Clause, responses: ResponsesByKey): ClauseMatch[] {
  return [...responses.values()]
    .flatMap((response) => response?.expressions ?? [])
    .flatMap((expression) => findOccurrences(clause, expression))
    .filter((match) => !hasUnlikelyVerb(clause, match, responses));
}

/** Returns the nearest head word on each side of a dependent word, and the verbs whose object can precede it. */
function listHeadIndexes(clause: Clause): number[] {
  const { words, tappedIndex } = clause;
  if (!isDependentWord(getKey(clause, tappedIndex))) return [];
  const headIndexes = listIndexes(0, words.length).filter((index) => !isDependentWord(getKey(clause, index)));
  const precedingIndexes = headIndexes.filter((index) => index < tappedIndex);
  const verbIndexes = precedingIndexes.filter(
    (index) => tappedIndex - index - 1 <= MAX_OBJECT_LENGTH && isObject(clause, index + 1, tappedIndex),
  );
  return [
    ...precedingIndexes.slice(-1),
    ...headIndexes.filter((index) => index > tappedIndex).slice(0, 1),
    ...verbIndexes,
    // `by oneself` has only dependent words, and is indexed under `by`.
    ...(REFLEXIVE_PRONOUNS.has(getKey(clause, tappedIndex)) && tappedIndex > 0 ? [tappedIndex - 1] : []),
  ];
}

export const ENGLISH_MATCHER: ExpressionMatcher = { listHeadIndexes, findMatches };

/** Returns the words of an English expression under which the lexicon indexes it. */
export function listEnglishHeadWords(expressionKey: string): string[] {
  const words = [...new Set(expressionKey.split(' '))];
  const headWords = words.filter((word) => !isDependentWord(word));
  return headWords.length > 0 ? headWords : words;
}
