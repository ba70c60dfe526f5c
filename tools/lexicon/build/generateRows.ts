import type { Language } from '@glosa/domain';
import { encodeWordRecord, type Lexeme } from '@glosa/server/modules/translation/lexicon/lexiconFormat';
import { appendValue } from '../collections';
import { FORM_SOURCES } from '../sources';
import { readFormTable, readFrequencyTable, type FormRow } from '../tables';
import { addAspectEdges } from './addAspectEdges';
import { addOpenSources } from './addOpenSources';
import { addOwnSenses, removeSourceOnlyTranslations } from './addOwnSenses';
import { assignFrequencies, findLemmaKeys } from './assignFrequencies';
import { assignPartsOfSpeech } from './assignPartsOfSpeech';
import { assignPriors } from './assignPriors';
import { collectParadigms } from './collectParadigms';
import { createLexemes, createReferenceLexeme } from './createLexemes';
import { createLinks } from './createLinks';
import { encodeMorphology, type StoredValue } from './encodeMorphology';
import { indexExpressions } from './indexExpressions';
import type { LemmaParadigm } from './inflectWord';
import type { OwnSense } from './ownEntries';
import type { OwnFormRow } from './ownForms';
import { removeInflectedHeadwords } from './removeInflectedHeadwords';
import { WordGraph, type Word } from './wordGraph';

const REGULAR_ENGLISH_VERB_ENDING = /(?:..ed|ing|s)$/;

function listIrregularVerbForms(englishRows: FormRow[]): string[] {
  return englishRows
    .filter((row) => row.partOfSpeech === 'verb')
    .flatMap(({ lemma, forms }) =>
      forms.filter((form) => form !== lemma && !REGULAR_ENGLISH_VERB_ENDING.test(form)),
    );
}

function createGraph(language: Language, ownSenses: OwnSense[], ownForms: OwnFormRow[]): WordGraph {
  const graph = new WordGraph(language);
  addOwnSenses(graph, ownSenses);
  addOpenSources(graph);
  removeSourceOnlyTranslations(graph, ownSenses);
  addAspectEdges(
    graph,
    ownForms.filter(({ kind }) => kind === 'aspects'),
  );
  assignPartsOfSpeech(graph);
  removeInflectedHeadwords(graph);
  assignPriors(graph);
  return graph;
}

function indexReferenceLexemes(ownForms: OwnFormRow[]): Map<string, Lexeme[]> {
  const lexemesByForm = new Map<string, Lexeme[]>();
  for (const row of ownForms.filter(({ kind }) => kind === 'homographs' || kind === 'archaic'))
    for (const form of row.forms) appendValue(lexemesByForm, form, createReferenceLexeme(row));
  return lexemesByForm;
}

function indexByRoot(paradigms: LemmaParadigm[]): Map<string, LemmaParadigm[]> {
  const paradigmsByRoot = new Map<string, LemmaParadigm[]>();
  for (const paradigm of paradigms) appendValue(paradigmsByRoot, paradigm.root, paradigm);
  return paradigmsByRoot;
}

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
  const paradigms = collectParadigms(language, graph.vocabulary, irregularRows);
  const paradigmsByRoot = indexByRoot(paradigms);
  assignFrequencies(graph.vocabulary, paradigmsByRoot, readFrequencyTable(language));
  yield* encodeMorphology(paradigmsByRoot);

  const irregularVerbForms = new Set(language === 'en' ? listIrregularVerbForms(irregularRows) : []);
  const referenceLexemes = indexReferenceLexemes(ownForms);
  const getOwnWords = (key: string): Word[] => graph.vocabulary.get(key)?.filter((word) => word.isOwn) ?? [];
  const ownParadigmsByRoot = indexByRoot(paradigms.filter(({ lemma }) => getOwnWords(lemma).length > 0));
  for (const [key, words] of graph.vocabulary) {
    const headwordSenses = graph.getOwnSenses(key);
    const lexemes = createLexemes({
      words,
      ownSenses: headwordSenses,
      isIrregularVerbForm: irregularVerbForms.has(key),
      ownLemmaWords: key.includes(' ') ? [] : findLemmaKeys(ownParadigmsByRoot, key).flatMap(getOwnWords),
    }).concat(referenceLexemes.get(key) ?? []);
    yield ['words', key, encodeWordRecord(lexemes, createLinks(words, headwordSenses))];
  }
  for (const [key, lexemes] of referenceLexemes)
    if (!graph.vocabulary.has(key)) yield ['words', key, encodeWordRecord(lexemes, createLinks([], []))];
  yield* indexExpressions(graph);
}
