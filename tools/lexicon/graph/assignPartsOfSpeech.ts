import type { PartOfSpeech } from '@glosa/domain';
import type { Edge } from './edgeTable';
import { sumWeights, type Word, type WordGraph } from './wordGraph';

function listPartsOfSpeech(edges: Edge[]): PartOfSpeech[] {
  const partsOfSpeech: PartOfSpeech[] = [];
  for (const { partOfSpeech } of edges) {
    if (partOfSpeech && !partsOfSpeech.includes(partOfSpeech)) partsOfSpeech.push(partOfSpeech);
  }
  return partsOfSpeech.toSorted((left, right) => sumWeights(edges, right) - sumWeights(edges, left));
}

function inferPartOfSpeech(
  preferred: readonly PartOfSpeech[],
  other: readonly PartOfSpeech[],
): PartOfSpeech | null {
  return preferred.find((partOfSpeech) => other.includes(partOfSpeech)) ?? preferred[0] ?? other[0] ?? null;
}

/** Returns the edges of `word`. One without a part of speech gets that of its two words. */
export function listLabeledEdges(graph: WordGraph, word: Word): Edge[] {
  const edges = graph.listEdges(word);
  if (edges.every((edge) => edge.partOfSpeech !== null)) return edges;
  const partsOfSpeech = listPartsOfSpeech(edges);
  for (const edge of edges) {
    // An English word often has several parts of speech, so the other word decides.
    edge.partOfSpeech ??=
      graph.language === 'en'
        ? inferPartOfSpeech(edge.target.partsOfSpeech, partsOfSpeech)
        : inferPartOfSpeech(partsOfSpeech, edge.target.partsOfSpeech);
  }
  return edges;
}

export function assignPartsOfSpeech(graph: WordGraph): void {
  for (const word of graph.wordsByText.values())
    word.partsOfSpeech = listPartsOfSpeech(listLabeledEdges(graph, word));
}
