import type { LanguagePair, PartOfSpeech } from '@glosa/domain';
import type { RankedEntry } from '@glosa/translator';
import { decodeLexemes, decodeLinks, type Lexeme, type WordRecord } from '../lexicon/wordRecord';
import { scoreCandidates, type WordReader } from './scoreCandidates';

const MAX_TRANSLATION_COUNT = 6;
/** Relative to the entry's best candidate. Weaker candidates mostly come from a pivot's other senses. */
const MIN_TRANSLATION_SCORE_SHARE = 0.04;
/** Relative to the headword's best candidate. */
const MIN_ENTRY_SCORE_SHARE = 0.04;
const OWN_ENTRY_BONUS = 0.3;
/** How much an entry loses for each factor of e between the headword's best candidate and its own. */
const WEAK_ENTRY_PENALTY = 0.5;

/** Own rows lead each entry, then the scored candidates. */
function createEntries(
  readWord: WordReader,
  pair: LanguagePair,
  key: string,
  record: WordRecord,
): RankedEntry[] {
  const lexemes = decodeLexemes(record).filter((lexeme) => !lexeme.isReference);
  if (lexemes.length === 0) return [];
  const findLexeme = (partOfSpeech: PartOfSpeech | null): Lexeme | undefined =>
    lexemes.find((lexeme) => lexeme.partOfSpeech === partOfSpeech) ?? lexemes[0];
  const ownLinks = decodeLinks(record, pair.target)
    .filter(({ ownRank }) => ownRank > 0)
    .sort((left, right) => left.ownRank - right.ownRank);
  const candidates = scoreCandidates(readWord, pair, key, record);
  const headwordScore = candidates[0]?.score ?? 1;

  return lexemes.flatMap((lexeme) => {
    const lexemeOwnLinks = ownLinks.filter((link) => findLexeme(link.partOfSpeech) === lexeme);
    const lexemeCandidates = candidates.filter((candidate) => findLexeme(candidate.partOfSpeech) === lexeme);
    const bestScore = lexemeCandidates[0]?.score ?? 0;
    const isOwn = lexemeOwnLinks.length > 0;
    if (!isOwn && bestScore < headwordScore * MIN_ENTRY_SCORE_SHARE) return [];

    const strongCandidates = lexemeCandidates.filter(
      ({ score }) => score >= bestScore * MIN_TRANSLATION_SCORE_SHARE,
    );
    const translations = new Set([...lexemeOwnLinks, ...strongCandidates].map(({ text }) => text));
    const score =
      lexeme.commonness +
      (isOwn ? OWN_ENTRY_BONUS : WEAK_ENTRY_PENALTY * Math.log(bestScore / headwordScore));
    return {
      lemma: lexeme.lemma,
      partOfSpeech: lexeme.partOfSpeech,
      gender: lexeme.gender,
      pronunciation: lexeme.pronunciation,
      translations: [...translations].slice(0, MAX_TRANSLATION_COUNT),
      exactScore: roundScore(score + lexeme.exactMatchBonus),
      inflectedScore: roundScore(score),
    };
  });
}

/** Returns the lemma's entries with the part of speech of `reference`, or all of them when it has none. */
function resolveReference(readWord: WordReader, pair: LanguagePair, reference: Lexeme): RankedEntry[] {
  const entries = createEntries(readWord, pair, reference.lemma, readWord(pair.source, reference.lemma));
  const matchingEntries = entries.filter((entry) => entry.partOfSpeech === reference.partOfSpeech);
  return (matchingEntries.length > 0 ? matchingEntries : entries).map((entry) => ({
    ...entry,
    exactScore: roundScore(entry.inflectedScore + reference.exactMatchBonus),
    inflectedScore: reference.commonness,
  }));
}

/** Returns the entries of the headword `key`, best first. */
export function rankEntries(readWord: WordReader, pair: LanguagePair, key: string): RankedEntry[] {
  const record = readWord(pair.source, key);
  return decodeLexemes(record)
    .filter((lexeme) => lexeme.isReference)
    .flatMap((reference) => resolveReference(readWord, pair, reference))
    .concat(createEntries(readWord, pair, key, record))
    .sort((left, right) => right.exactScore - left.exactScore);
}

/** Further digits would only enlarge an offline dictionary. */
function roundScore(score: number): number {
  return Math.round(score * 10) / 10;
}
