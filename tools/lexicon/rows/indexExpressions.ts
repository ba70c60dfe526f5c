import {
  listEnglishHeadWords,
  listGermanBaseVerbs,
  MAX_EXPRESSION_COUNT,
  SEPARABLE_MARK,
} from '@glosa/translator';
import { appendValue } from '../collections';
import { hasPartOfSpeech, type WordGraph } from '../graph/wordGraph';
import type { StoredValue } from './encodeMorphology';

const REFLEXIVE_VERB_KEY = /^\S+(?:[ćc] się|[tc]i? s[ei])$/;

interface Candidate {
  key: string;
  isOwn: boolean;
  isSeparable: boolean;
  evidence: number;
}

/** Returns the lemmas whose responses carry the headword `key`, or none when the device cannot match it. */
function listHeadWords(graph: WordGraph, key: string): string[] {
  const isVerb = (verbKey: string): boolean => hasPartOfSpeech(graph.vocabulary.get(verbKey) ?? [], 'verb');
  // Most English phrases of the open dictionaries are literal: `walk up`, `it was`.
  if (graph.language === 'en')
    return key.includes(' ') && graph.getOwnSenses(key).length > 0 ? listEnglishHeadWords(key) : [];
  if (graph.language === 'de') return isVerb(key) ? listGermanBaseVerbs(key).filter(isVerb) : [];
  return REFLEXIVE_VERB_KEY.test(key) ? key.split(' ', 1) : [];
}

function createCandidate(graph: WordGraph, key: string): Candidate {
  const ownSenses = graph.getOwnSenses(key);
  return {
    key,
    isOwn: ownSenses.length > 0,
    isSeparable: ownSenses.some((sense) => sense.isSeparable),
    evidence: graph.vocabulary.get(key)?.[0]?.evidence ?? 0,
  };
}

/** Lists each expression under its head words: own entries first, then by the dictionaries' evidence. */
export function* indexExpressions(graph: WordGraph): Generator<StoredValue> {
  const expressionsByHeadWord = new Map<string, Candidate[]>();
  for (const key of graph.vocabulary.keys()) {
    for (const headWord of listHeadWords(graph, key))
      appendValue(expressionsByHeadWord, headWord, createCandidate(graph, key));
  }
  for (const [headWord, expressions] of expressionsByHeadWord) {
    const keys = expressions
      .sort((left, right) => Number(right.isOwn) - Number(left.isOwn) || right.evidence - left.evidence)
      .slice(0, MAX_EXPRESSION_COUNT)
      .map(({ key, isSeparable }) => (isSeparable ? key + SEPARABLE_MARK : key));
    yield ['expressions', headWord, JSON.stringify(keys)];
  }
}
