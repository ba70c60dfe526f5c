import { LANGUAGES, type Language } from '@glosa/domain';
import { createStorageKey } from '@glosa/server/modules/translation/lexicon/lexiconFormat';
import { FORM_SOURCES } from '../sources';
import { readFormTable, readFrequencyTable } from '../tables';
import { addOpenSources } from './addOpenSources';
import { addOwnSenses } from './addOwnSenses';
import { assignFrequencies } from './assignFrequencies';
import { collectForms } from './collectForms';
import { encodeMorphology, type StoredValue } from './encodeMorphology';
import { encodeWords } from './encodeWords';
import { indexExpressions } from './indexExpressions';
import { readOwnForms, readOwnSenses } from './ownEntries';
import { summarizeEdges } from './summarizeEdges';
import { WordGraph } from './wordGraph';

function* addStorageKeys(language: Language, values: Iterable<StoredValue>): Generator<[string, string]> {
  for (const [table, key, value] of values) yield [createStorageKey(table, language, key), value];
}

/** Yields the lexicon's keys and values. With a null `ownDirectory` they hold open data only. */
export function* generateRows(ownDirectory: string | null): Generator<[string, string]> {
  const graph = new WordGraph();
  // First, so that a malformed row fails the build at once.
  if (ownDirectory) addOwnSenses(graph, readOwnSenses(ownDirectory));
  addOpenSources(graph);
  summarizeEdges(graph);

  for (const language of LANGUAGES) {
    const vocabulary = graph.getVocabulary(language);
    const irregularRows = FORM_SOURCES.filter((source) => source.language === language)
      .flatMap(({ id }) => readFormTable(id))
      .concat(ownDirectory ? readOwnForms(ownDirectory, language) : []);
    const formRows = collectForms(language, vocabulary, irregularRows);
    assignFrequencies(vocabulary, formRows, readFrequencyTable(language));
    yield* addStorageKeys(language, encodeMorphology(formRows));
  }
  // A link's weight depends on its target's frequency, so every language needs its frequencies by now.
  for (const language of LANGUAGES) {
    yield* addStorageKeys(language, encodeWords(graph, language));
    yield* addStorageKeys(language, indexExpressions(graph, language));
  }
}
