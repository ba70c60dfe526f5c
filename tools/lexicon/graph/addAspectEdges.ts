import type { FormRow } from '../tables';
import type { Edge } from './edgeTable';
import type { WordGraph } from './wordGraph';

/** A prefix can add a sense, so a verb's own dictionary rows weigh more than its partner's. */
const PARTNER_WEIGHT_FACTOR = 0.6;

function listVerbEdges(graph: WordGraph, key: string): Edge[] {
  return (graph.vocabulary.get(key) ?? [])
    .flatMap((word) => graph.listEdges(word))
    .filter((edge) => edge.partOfSpeech === 'verb');
}

/** Gives each verb of an aspect pair its partner's translations. A row's `forms` are the perfectives of `lemma`. */
export function addAspectEdges(graph: WordGraph, aspectRows: FormRow[]): void {
  // All edges are listed before the first is added, so that none is copied twice.
  const additions = aspectRows.flatMap(({ lemma: imperfective, forms }) =>
    forms.flatMap((perfective) => [
      { verb: perfective, edges: listVerbEdges(graph, imperfective) },
      { verb: imperfective, edges: listVerbEdges(graph, perfective) },
    ]),
  );
  for (const { verb, edges } of additions) {
    for (const edge of edges)
      graph.addEdge(graph.ensureWord(verb), { ...edge, weight: edge.weight * PARTNER_WEIGHT_FACTOR });
  }
}
