import type { LanguagePair, PartOfSpeech } from '@glosa/domain';
import type { RankedEntry } from '@glosa/translator';
import { decodeLexemes, decodeLinks, type Lexeme } from '../lexicon/lexiconFormat';
import { P, scoreCandidates, type WordReader } from './scoreCandidates';

export function rankEntries(readWord: WordReader, pair: LanguagePair, key: string): RankedEntry[] {
  const record = readWord(pair.source, key);
  const lexemes = decodeLexemes(record);
  if (lexemes.length === 0) return [];
  const findLexeme = (partOfSpeech: PartOfSpeech | null): Lexeme | undefined =>
    lexemes.find((lexeme) => lexeme.partOfSpeech === partOfSpeech) ?? lexemes[0];
  const ownLinks = decodeLinks(record, pair.target)
    .filter(({ ownRank }) => ownRank > 0)
    .sort((left, right) => left.ownRank - right.ownRank);
  const candidates = scoreCandidates(readWord, pair, key, record);
  const bestScore = candidates[0]?.score ?? 1;
  return lexemes
    .flatMap((lexeme) => {
      const own = ownLinks.filter((link) => findLexeme(link.partOfSpeech) === lexeme);
      const scored = candidates.filter((candidate) => findLexeme(candidate.partOfSpeech) === lexeme);
      const topScore = scored[0]?.score ?? 0;
      if (own.length === 0 && topScore < bestScore * P.minE) return [];
      const translations = [
        ...new Set(
          [...own, ...scored.filter(({ score }) => score >= topScore * P.minT)].map(({ text }) => text),
        ),
      ].slice(0, 6);
      const { commonness, isPinned, ...grammar } = lexeme;
      const score = commonness + (own.length > 0 ? P.own : P.top * Math.log(topScore / bestScore));
      return {
        ...grammar,
        translations,
        exactScore: score + (isPinned ? 20 : P.exact),
        inflectedScore: score,
      };
    })
    .sort((left, right) => right.exactScore - left.exactScore);
}
