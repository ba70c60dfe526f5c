import type { PartOfSpeech } from '@glosa/domain';
import { sumWeights, type Edge, type WordGraph } from './wordGraph';

function listPartsOfSpeech(edges: Edge[]): PartOfSpeech[] {
  const partsOfSpeech: PartOfSpeech[] = [];
  for (const { partOfSpeech } of edges) {
    if (partOfSpeech && !partsOfSpeech.includes(partOfSpeech)) partsOfSpeech.push(partOfSpeech);
  }
  return partsOfSpeech.toSorted((left, right) => sumWeights(edges, right) - sumWeights(edges, left));
}

function inferPartOfSpeech(preferred: PartOfSpeech[], other: PartOfSpeech[]): PartOfSpeech | null {
  return preferred.find((partOfSpeech) => other.includes(partOfSpeech)) ?? preferred[0] ?? other[0] ?? null;
}

/** Sets each word's parts of speech, and gives an edge without one that of its two words. */
export function assignPartsOfSpeech(graph: WordGraph): void {
  for (const word of graph.listWords()) {
    word.partsOfSpeech = listPartsOfSpeech(word.edges);
    if (word.edges.every((edge) => edge.partOfSpeech !== null)) continue;
    for (const edge of word.edges) {
      // An English word often has several parts of speech, so the other word decides.
      edge.partOfSpeech ??=
        graph.language === 'en'
          ? inferPartOfSpeech(edge.target.partsOfSpeech, word.partsOfSpeech)
          : inferPartOfSpeech(word.partsOfSpeech, edge.target.partsOfSpeech);
    }
    word.partsOfSpeech = listPartsOfSpeech(word.edges);
  }
}
