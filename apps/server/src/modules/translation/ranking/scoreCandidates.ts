import { LANGUAGES, type Language, type LanguagePair, type PartOfSpeech } from '@glosa/domain';
import { decodeLinks, type Link, type WordRecord } from '../lexicon/wordRecord';
import { calculateSimilarity, foldSlavicSpelling, isSlavic } from './spellingSimilarity';

const DIRECT_VOTE_FACTOR = 2;
const SECOND_PIVOT_VOTE_FACTOR = 0.3;
const PART_OF_SPEECH_MISMATCH_FACTOR = 0.1;
const MULTI_WORD_FACTOR = 0.6;
/** A reflexive verb counts as one word. */
const MULTI_WORD_PATTERN = /(?<!^sich|^se) (?!się$|s[ei]$)/;
const SPELLING_BONUS = 1;
const SLAVIC_SPELLING_BONUS = 6;
/** Keeps the bonus near 0 for all but close spellings. */
const SIMILARITY_EXPONENT = 4;

// These limits bound the cost of one headword.
const MAX_READ_COUNT = 14;
const MAX_PIVOT_COUNT = 8;
/** With this many direct translations, pivots only reorder them, and fewer are enough. */
const SUFFICIENT_DIRECT_LINK_COUNT = 3;
const REORDERING_PIVOT_COUNT = 4;
const PIVOTS_PER_LANGUAGE = 4;
const EXPANDED_PIVOT_COUNT = 3;
const SECOND_PIVOTS_PER_LANGUAGE = 2;
const LINKS_PER_PIVOT = 7;
const MAX_CANDIDATE_COUNT = 20;
const COMPARED_SPELLING_COUNT = 10;

export type WordReader = (language: Language, key: string) => WordRecord;

export interface Candidate {
  language: Language;
  text: string;
  /** The headword's part of speech on the paths that reach `text`. */
  partOfSpeech: PartOfSpeech | null;
  score: number;
  /** The record of `text`, once it has been read as a pivot. */
  record: WordRecord | null;
}

type Voter = Pick<Candidate, 'partOfSpeech' | 'score'>;

function addVotes(candidates: Candidate[], voter: Voter, language: Language, links: Link[]): void {
  for (const { text, weight, partOfSpeech: linkPartOfSpeech } of links) {
    if (weight === 0) continue;
    const partOfSpeech = voter.partOfSpeech ?? linkPartOfSpeech;
    const isMismatch = linkPartOfSpeech !== null && linkPartOfSpeech !== partOfSpeech;
    const score = voter.score * weight * (isMismatch ? PART_OF_SPEECH_MISMATCH_FACTOR : 1);
    const candidate = candidates.find(
      (other) => other.language === language && other.partOfSpeech === partOfSpeech && other.text === text,
    );
    if (candidate) candidate.score += score;
    else candidates.push({ language, text, partOfSpeech, score, record: null });
  }
}

function selectBest(candidates: Candidate[], count: number): Candidate[] {
  return candidates.sort((left, right) => right.score - left.score).slice(0, count);
}

function readPivot(readWord: WordReader, pivot: Candidate): WordRecord {
  return (pivot.record ??= readWord(pivot.language, pivot.text.toLowerCase()));
}

/** Returns the headword's best translations into third languages. */
function findPivots(readWord: WordReader, { source, target }: LanguagePair, record: WordRecord): Candidate[] {
  const languages = LANGUAGES.filter((language) => language !== source && language !== target);
  const pivots: Candidate[] = [];
  for (const language of languages) {
    addVotes(
      pivots,
      { partOfSpeech: null, score: 1 },
      language,
      decodeLinks(record, language, PIVOTS_PER_LANGUAGE),
    );
  }
  // Open data links Czech to English only, and rare words to few languages. Their paths need a second pivot.
  if (pivots.length <= MAX_PIVOT_COUNT || (target === 'cs' && decodeLinks(record, target, 1).length === 0)) {
    for (const pivot of selectBest(pivots, EXPANDED_PIVOT_COUNT)) {
      const pivotRecord = readPivot(readWord, pivot);
      const voter = { partOfSpeech: pivot.partOfSpeech, score: pivot.score * SECOND_PIVOT_VOTE_FACTOR };
      for (const language of languages)
        addVotes(pivots, voter, language, decodeLinks(pivotRecord, language, SECOND_PIVOTS_PER_LANGUAGE));
    }
  }
  return selectBest(pivots, MAX_READ_COUNT);
}

function addPivotVotes(
  candidates: Candidate[],
  readWord: WordReader,
  pair: LanguagePair,
  record: WordRecord,
): void {
  const maxVoterCount =
    candidates.length >= SUFFICIENT_DIRECT_LINK_COUNT ? REORDERING_PIVOT_COUNT : MAX_PIVOT_COUNT;
  let voterCount = 0;
  for (const pivot of findPivots(readWord, pair, record)) {
    const links = decodeLinks(readPivot(readWord, pivot), pair.target, LINKS_PER_PIVOT);
    addVotes(candidates, pivot, pair.target, links);
    if (links.length > 0 && ++voterCount === maxVoterCount) return;
  }
}

/** Returns the translations of the headword `key`, best first, from its direct links and its pivots' votes. */
export function scoreCandidates(
  readWord: WordReader,
  pair: LanguagePair,
  key: string,
  record: WordRecord,
): Candidate[] {
  const { source, target } = pair;
  const candidates: Candidate[] = [];
  addVotes(
    candidates,
    { partOfSpeech: null, score: DIRECT_VOTE_FACTOR },
    target,
    decodeLinks(record, target),
  );
  // A phrase's pivots are mostly single words with other senses.
  if (key.includes(' ') && candidates.length > 0) return candidates;
  addPivotVotes(candidates, readWord, pair, record);

  const isSlavicPair = isSlavic(source) && isSlavic(target);
  const normalizeSpelling = (text: string): string =>
    isSlavicPair ? foldSlavicSpelling(text) : text.toLowerCase();
  const foldedKey = normalizeSpelling(key);
  const spellingBonus = isSlavicPair ? SLAVIC_SPELLING_BONUS : SPELLING_BONUS;
  const bestCandidates = selectBest(candidates, MAX_CANDIDATE_COUNT);
  for (const candidate of bestCandidates) {
    if (MULTI_WORD_PATTERN.test(candidate.text)) candidate.score *= MULTI_WORD_FACTOR;
  }
  for (const candidate of bestCandidates.slice(0, COMPARED_SPELLING_COUNT)) {
    const similarity = calculateSimilarity(foldedKey, normalizeSpelling(candidate.text));
    candidate.score *= 1 + spellingBonus * similarity ** SIMILARITY_EXPONENT;
  }
  return selectBest(bestCandidates, MAX_CANDIDATE_COUNT);
}
