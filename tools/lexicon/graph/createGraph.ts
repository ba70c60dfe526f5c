import type { Language } from '@glosa/domain';
import type { OwnSense } from '../own/ownEntries';
import type { OwnFormRow } from '../own/ownForms';
import { addAspectEdges } from './addAspectEdges';
import { addOpenSources } from './addOpenSources';
import { addOwnSenses, excludeSourceOnlyHeadwords } from './addOwnSenses';
import { assignPartsOfSpeech } from './assignPartsOfSpeech';
import { removeInflectedHeadwords } from './removeInflectedHeadwords';
import { assignTranslationFrequencies } from './translationPriors';
import { WordGraph } from './wordGraph';

export function createGraph(language: Language, ownSenses: OwnSense[], ownForms: OwnFormRow[]): WordGraph {
  const graph = new WordGraph(language);
  excludeSourceOnlyHeadwords(graph, ownSenses);
  addOwnSenses(graph, ownSenses);
  addOpenSources(graph);
  addAspectEdges(
    graph,
    ownForms.filter(({ kind }) => kind === 'aspects'),
  );
  assignPartsOfSpeech(graph);
  removeInflectedHeadwords(graph);
  assignTranslationFrequencies(graph);
  return graph;
}
