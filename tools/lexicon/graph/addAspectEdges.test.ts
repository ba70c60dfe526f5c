import { expect, it } from 'vitest';
import { addAspectEdges } from './addAspectEdges';
import { WordGraph } from './wordGraph';

it('gives a perfective without an entry the translations of its imperfective', () => {
  const graph = new WordGraph('pl');
  const target = graph.translations.ensureTranslation('en', 'search');
  graph.addEdge(graph.ensureWord('szukać'), { target, partOfSpeech: 'verb', weight: 1 });

  addAspectEdges(graph, [{ lemma: 'szukać', partOfSpeech: 'verb', forms: ['poszukać'] }]);

  expect(graph.listEdges(graph.ensureWord('poszukać')).map((edge) => edge.target.text)).toEqual(['search']);
});
