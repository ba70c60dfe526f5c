import type { Language } from '@glosa/domain';
import { encodeWordRecord } from '@glosa/server/modules/translation/lexicon/lexiconFormat';
import { appendValue } from '../collections';
import { FORM_SOURCES } from '../sources';
import { readFormTable, readFrequencyTable, type FormRow } from '../tables';
import { addOpenSources } from './addOpenSources';
import { addOwnSenses } from './addOwnSenses';
import { assignFrequencies } from './assignFrequencies';
import { assignPartsOfSpeech } from './assignPartsOfSpeech';
import { assignPriors } from './assignPriors';
import { collectParadigms } from './collectParadigms';
import { createLexemes } from './createLexemes';
import { createLinks } from './createLinks';
import { encodeMorphology, type StoredValue } from './encodeMorphology';
import { indexExpressions } from './indexExpressions';
import type { LemmaParadigm } from './inflectWord';
import { readOwnForms, readOwnSenses } from './ownEntries';
import { WordGraph } from './wordGraph';

const REGULAR_ENGLISH_VERB_ENDING = /(?:..ed|ing|s)$/;

function listIrregularVerbForms(englishRows: FormRow[]): string[] {
  return englishRows
    .filter((row) => row.partOfSpeech === 'verb')
    .flatMap(({ lemma, forms }) =>
      forms.filter((form) => form !== lemma && !REGULAR_ENGLISH_VERB_ENDING.test(form)),
    );
}

/** Yields the lexicon's rows for one source language. With a null `ownDirectory` they hold open data only. */
export function* generateRows(language: Language, ownDirectory: string | null): Generator<StoredValue> {
  const graph = new WordGraph(language);
  // First, so that a malformed row fails the build at once.
  if (ownDirectory) addOwnSenses(graph, readOwnSenses(ownDirectory));
  addOpenSources(graph);
  assignPartsOfSpeech(graph);
  assignPriors(graph);

  const irregularRows = FORM_SOURCES.filter((source) => source.language === language)
    .flatMap(({ id }) => readFormTable(id))
    .concat(ownDirectory ? readOwnForms(ownDirectory, language) : []);
  const paradigmsByRoot = new Map<string, LemmaParadigm[]>();
  for (const paradigm of collectParadigms(language, graph.vocabulary, irregularRows))
    appendValue(paradigmsByRoot, paradigm.root, paradigm);
  assignFrequencies(graph.vocabulary, paradigmsByRoot, readFrequencyTable(language));
  yield* encodeMorphology(paradigmsByRoot);

  const irregularVerbForms = new Set(language === 'en' ? listIrregularVerbForms(irregularRows) : []);
  for (const [key, words] of graph.vocabulary) {
    const ownSenses = graph.getOwnSenses(key);
    const lexemes = createLexemes({ words, ownSenses, isIrregularVerbForm: irregularVerbForms.has(key) });
    yield ['words', key, encodeWordRecord(lexemes, createLinks(words, ownSenses))];
  }
  yield* indexExpressions(graph);
}
