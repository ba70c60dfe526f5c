import { LANGUAGES, type PartOfSpeech } from '@glosa/domain';
import { VOTES_PER_WEIGHT, type Edge, type Word, type WordGraph } from './wordGraph';

const ENGLISH_INDEX = LANGUAGES.indexOf('en');

export function sumWeights(edges: Edge[], partOfSpeech: PartOfSpeech | null): number {
  return (
    edges.reduce((sum, edge) => (edge.partOfSpeech === partOfSpeech ? sum + edge.votes : sum), 0) /
    VOTES_PER_WEIGHT
  );
}

function listPartsOfSpeech(edges: Edge[]): PartOfSpeech[] {
  const partsOfSpeech: PartOfSpeech[] = [];
  for (const { partOfSpeech } of edges) {
    if (partOfSpeech && !partsOfSpeech.includes(partOfSpeech)) partsOfSpeech.push(partOfSpeech);
  }
  // The copy drops the spare capacity that `push` reserves.
  return partsOfSpeech.toSorted((left, right) => sumWeights(edges, right) - sumWeights(edges, left));
}

/** An English word often has several parts of speech, so the other word decides. */
function inferPartOfSpeech(word: Word, target: Word): PartOfSpeech | null {
  if (word.languageIndex === ENGLISH_INDEX) return inferPartOfSpeech(target, word);
  return (
    word.partsOfSpeech.find((partOfSpeech) => target.partsOfSpeech.includes(partOfSpeech)) ??
    word.partsOfSpeech[0] ??
    target.partsOfSpeech[0] ??
    null
  );
}

/** Sets each word's totals, and gives an edge without a part of speech that of its words. */
export function summarizeEdges(graph: WordGraph): void {
  const words = LANGUAGES.flatMap((language) => [...graph.getVocabulary(language).values()].flat());
  for (const word of words) word.partsOfSpeech = listPartsOfSpeech(word.edges);
  const changedWords = new Set<Word>();
  for (const word of words) {
    for (const edge of word.edges) {
      const { languageIndex } = edge.target;
      word.evidence += edge.votes / VOTES_PER_WEIGHT;
      word.votesByLanguage[languageIndex] = (word.votesByLanguage[languageIndex] ?? 0) + edge.votes;
      if (edge.partOfSpeech) continue;
      edge.partOfSpeech = inferPartOfSpeech(word, edge.target);
      changedWords.add(word);
    }
  }
  for (const word of changedWords) word.partsOfSpeech = listPartsOfSpeech(word.edges);
}
