import { LANGUAGES, type Language } from '@glosa/domain';
import { createStorageKey, encodeWordRecord } from '@glosa/server/modules/translation/lexicon/lexiconFormat';
import { appendValue } from '../collections';
import { FORM_SOURCES } from '../sources';
import { readFormTable, readFrequencyTable, type FormRow } from '../tables';
import { addOpenSources } from './addOpenSources';
import { addOwnSenses } from './addOwnSenses';
import { assignFrequencies } from './assignFrequencies';
import { collectParadigms } from './collectParadigms';
import { createLexemes } from './createLexemes';
import { createLinks } from './createLinks';
import { encodeMorphology, type StoredValue } from './encodeMorphology';
import { indexExpressions } from './indexExpressions';
import type { LemmaParadigm } from './inflectWord';
import { readOwnForms, readOwnSenses } from './ownEntries';
import { summarizeEdges } from './summarizeEdges';
import { WordGraph } from './wordGraph';

function* addStorageKeys(language: Language, values: Iterable<StoredValue>): Generator<[string, string]> {
  for (const [table, key, value] of values) yield [createStorageKey(table, language, key), value];
}

function readIrregularRows(language: Language, ownDirectory: string | null): FormRow[] {
  return FORM_SOURCES.filter((source) => source.language === language)
    .flatMap(({ id }) => readFormTable(id))
    .concat(ownDirectory ? readOwnForms(ownDirectory, language) : []);
}

function listEnglishIrregularVerbForms(ownDirectory: string | null): Set<string> {
  const verbRows = readIrregularRows('en', ownDirectory).filter((row) => row.partOfSpeech === 'verb');
  return new Set(
    verbRows.flatMap(({ lemma, forms }) =>
      forms.filter((form) => form !== lemma && !/(?:..ed|ing|s)$/.test(form)),
    ),
  );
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
    const irregularRows = readIrregularRows(language, ownDirectory);
    const paradigmsByRoot = new Map<string, LemmaParadigm[]>();
    for (const paradigm of collectParadigms(language, vocabulary, irregularRows))
      appendValue(paradigmsByRoot, paradigm.root, paradigm);
    assignFrequencies(vocabulary, paradigmsByRoot, readFrequencyTable(language));
    yield* addStorageKeys(language, encodeMorphology(paradigmsByRoot));
  }

  const irregularVerbForms = listEnglishIrregularVerbForms(ownDirectory);
  // A link's weight depends on its target's frequency, so every language needs its frequencies by now.
  for (const language of LANGUAGES) {
    for (const [key, words] of graph.getVocabulary(language)) {
      const ownSenses = graph.getOwnSenses(language, key);
      const lexemes = createLexemes({
        words,
        ownSenses,
        isIrregularVerbForm: language === 'en' && irregularVerbForms.has(key),
      });
      yield [
        createStorageKey('words', language, key),
        encodeWordRecord(lexemes, createLinks(words, ownSenses)),
      ];
    }
    yield* addStorageKeys(language, indexExpressions(graph, language));
  }
}
