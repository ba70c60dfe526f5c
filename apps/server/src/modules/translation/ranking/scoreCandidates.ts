import { LANGUAGES, type Language, type LanguagePair, type PartOfSpeech } from '@glosa/domain';
import { decodeLinks, type Link, type WordRecord } from '../lexicon/lexiconFormat';
import { calculateSimilarity, foldSpelling, isSlavic } from './spellingSimilarity';

export const P = {
  fw: 0.5,
  bw: 0.3,
  sm: 1,
  direct: 2,
  hop2: 0.3,
  mismatch: 0.1,
  ev: 0.2,
  fr: 0.15,
  simS: 6,
  sim: 1,
  simP: 3,
  multi: 0.6,
  expand: 4,
  pivots: 12,
  per: 4,
  per2: 2,
  tl: 8,
  exact: 1.5,
  own: 1,
  top: 0.3,
  minE: 0.08,
  minT: 0.03,
  wp: 1,
};

export type WordReader = (language: Language, key: string) => WordRecord;

export interface Candidate {
  text: string;
  /** The headword's part of speech on the paths that reach `text`. */
  partOfSpeech: PartOfSpeech | null;
  language: Language;
  score: number;
}

function addVotes(
  candidates: Map<string, Candidate>,
  language: Language,
  links: Link[],
  score: number,
  sourcePartOfSpeech: PartOfSpeech | null,
): void {
  const total = links.reduce((sum, { weight }) => sum + weight, P.sm);
  for (const link of links) {
    if (link.weight === 0) continue;
    const partOfSpeech = sourcePartOfSpeech ?? link.partOfSpeech;
    const agreement = link.partOfSpeech === null || link.partOfSpeech === partOfSpeech ? 1 : P.mismatch;
    const vote =
      ((score * agreement * link.weight ** P.wp) / total ** P.fw / (link.backTotal + P.sm) ** P.bw) *
      (link.evidence / 10) ** P.ev *
      Math.exp(P.fr * (link.frequency - 1));
    const id = `${language}|${partOfSpeech}|${link.text}`;
    const candidate = candidates.get(id);
    if (candidate) candidate.score += vote;
    else candidates.set(id, { text: link.text, partOfSpeech, language, score: vote });
  }
}

function selectBest(candidates: Map<string, Candidate>, count: number): Candidate[] {
  return [...candidates.values()].sort((left, right) => right.score - left.score).slice(0, count);
}

export function scoreCandidates(
  readWord: WordReader,
  { source, target }: LanguagePair,
  key: string,
  record: WordRecord,
): Candidate[] {
  const candidates = new Map<string, Candidate>();
  addVotes(candidates, target, decodeLinks(record, target), P.direct, null);
  const pivotLanguages = LANGUAGES.filter((language) => language !== source && language !== target);
  const pivots = new Map<string, Candidate>();
  if (!key.includes(' ') || candidates.size === 0)
    for (const language of pivotLanguages)
      addVotes(pivots, language, decodeLinks(record, language, P.per), 1, null);
  for (const { text, language: l, score, partOfSpeech } of selectBest(pivots, P.expand).map((p) => ({
    ...p,
  }))) {
    const pivotRecord = readWord(l, text.toLowerCase());
    for (const language of pivotLanguages)
      addVotes(pivots, language, decodeLinks(pivotRecord, language, P.per2), score * P.hop2, partOfSpeech);
  }
  for (const { text, language, score, partOfSpeech } of selectBest(pivots, P.pivots)) {
    addVotes(
      candidates,
      target,
      decodeLinks(readWord(language, text.toLowerCase()), target, P.tl),
      score,
      partOfSpeech,
    );
  }
  const foldedKey = foldSpelling(key, source);
  const bonus = isSlavic(source) && isSlavic(target) ? P.simS : P.sim;
  return selectBest(candidates, 30)
    .map((c) => ({
      ...c,
      score:
        c.score *
        (c.text.includes(' ') ? P.multi : 1) *
        (1 + bonus * calculateSimilarity(foldedKey, foldSpelling(c.text, target)) ** P.simP),
    }))
    .sort((left, right) => right.score - left.score);
}
