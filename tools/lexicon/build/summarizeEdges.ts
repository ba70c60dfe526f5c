import { LANGUAGES, type PartOfSpeech } from '@glosa/domain';
import { addWeight, findHeaviestKey } from '../collections';
import type { Edge, WordGraph } from './wordGraph';

function findMainPartOfSpeech(edges: Edge[]): PartOfSpeech | null {
  const weights = new Map<PartOfSpeech, number>();
  for (const { partOfSpeech, weight } of edges) if (partOfSpeech) addWeight(weights, partOfSpeech, weight);
  return findHeaviestKey(weights);
}

/** Sets each word's totals, and gives an edge without a part of speech that of one of its words. */
export function summarizeEdges(graph: WordGraph): void {
  const words = LANGUAGES.flatMap((language) => [...graph.getVocabulary(language).values()].flat());
  for (const word of words) {
    word.partOfSpeech = findMainPartOfSpeech(word.edges);
    word.evidenceByLanguage = LANGUAGES.map((language) =>
      word.edges.reduce((sum, edge) => (edge.target.language === language ? sum + edge.weight : sum), 0),
    );
    word.evidence = word.evidenceByLanguage.reduce((sum, evidence) => sum + evidence);
  }
  for (const word of words) {
    for (const edge of word.edges) {
      // An English word often has several parts of speech, so the other word decides.
      const [first, second] = word.language === 'en' ? [edge.target, word] : [word, edge.target];
      edge.partOfSpeech ??= first.partOfSpeech ?? second.partOfSpeech;
    }
  }
  for (const word of words) word.partOfSpeech ??= findMainPartOfSpeech(word.edges);
}
