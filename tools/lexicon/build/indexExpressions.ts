import {
  listEnglishHeadWords,
  listGermanBaseVerbs,
  MAX_EXPRESSION_COUNT,
  SEPARABLE_MARK,
} from '@glosa/translator';
import { appendValue } from '../collections';
import type { StoredValue } from './encodeMorphology';
import { hasPartOfSpeech, type WordGraph } from './wordGraph';

const REFLEXIVE_VERB_KEY = /^\S+(?:[ćc] się|[tc]i? s[ei])$/;

interface Candidate {
  key: string;
  isOwn: boolean;
  isSeparable: boolean;
  evidence: number;
}

/** Returns the lemmas whose responses carry the headword `key`, or none when the device cannot match it. */
function listHeadWords(graph: WordGraph, { key, isOwn }: Candidate): string[] {
  const isVerb = (verbKey: string): boolean => hasPartOfSpeech(graph.vocabulary.get(verbKey) ?? [], 'verb');
  // Most English phrases of the open dictionaries are literal: `walk up`, `it was`.
  if (graph.language === 'en') return isOwn && key.includes(' ') ? listEnglishHeadWords(key) : [];
  if (graph.language === 'de') return isVerb(key) ? listGermanBaseVerbs(key).filter(isVerb) : [];
  return REFLEXIVE_VERB_KEY.test(key) ? key.split(' ', 1) : [];
}

/** Lists each expression under its head words: own entries first, then by the dictionaries' evidence. */
export function* indexExpressions(graph: WordGraph): Generator<StoredValue> {
  const expressionsByHeadWord = new Map<string, Candidate[]>();
  for (const [key, [word]] of graph.vocabulary) {
    const ownSenses = graph.getOwnSenses(key);
    const candidate = {
      key,
      isOwn: ownSenses.length > 0,
      isSeparable: ownSenses.some((sense) => sense.isSeparable),
      evidence: word?.evidence ?? 0,
    };
    for (const headWord of listHeadWords(graph, candidate))
      appendValue(expressionsByHeadWord, headWord, candidate);
  }
  for (const [headWord, expressions] of expressionsByHeadWord) {
    const keys = expressions
      .sort((left, right) => Number(right.isOwn) - Number(left.isOwn) || right.evidence - left.evidence)
      .slice(0, MAX_EXPRESSION_COUNT)
      .map(({ key, isSeparable }) => (isSeparable ? key + SEPARABLE_MARK : key));
    yield ['expressions', headWord, JSON.stringify(keys)];
  }
}
