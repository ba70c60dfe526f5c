import type { Language } from '@glosa/domain';
import { assignFrequencies } from '../graph/assignFrequencies';
import { createGraph } from '../graph/createGraph';
import { collectParadigms } from '../morphology/collectParadigms';
import { indexByRoot } from '../morphology/paradigmIndex';
import type { OwnSense } from '../own/ownEntries';
import type { OwnFormRow } from '../own/ownForms';
import { FORM_SOURCES } from '../sources';
import { readFormTable, readFrequencyTable } from '../tables';
import { encodeMorphology, type StoredValue } from './encodeMorphology';
import { encodeWords } from './encodeWords';
import { indexExpressions } from './indexExpressions';

/** Yields the lexicon's rows for one source language. */
export function* generateRows(
  language: Language,
  ownSenses: OwnSense[],
  ownForms: OwnFormRow[],
): Generator<StoredValue> {
  const graph = createGraph(language, ownSenses, ownForms);
  const irregularRows = FORM_SOURCES.filter((source) => source.language === language)
    .flatMap(({ id }) => readFormTable(id))
    .concat(ownForms.filter(({ kind }) => kind !== 'aspects'));
  const paradigms = collectParadigms(graph, irregularRows);
  const paradigmsByRoot = indexByRoot(paradigms);
  assignFrequencies(graph, paradigmsByRoot, readFrequencyTable(language));

  yield* encodeMorphology(paradigmsByRoot);
  yield* encodeWords(graph, { paradigms, irregularRows, ownForms });
  yield* indexExpressions(graph);
}
