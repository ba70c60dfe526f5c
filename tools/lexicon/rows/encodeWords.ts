import { encodeWordRecord, type Lexeme } from '@glosa/server/modules/translation/lexicon/wordRecord';
import { appendValue } from '../collections';
import { listLabeledEdges } from '../graph/assignPartsOfSpeech';
import { sumEvidence, type Word, type WordGraph } from '../graph/wordGraph';
import type { LemmaParadigm } from '../morphology/inflectWord';
import { findLemmaKeys, indexByRoot, type ParadigmsByRoot } from '../morphology/paradigmIndex';
import type { OwnFormRow } from '../own/ownForms';
import type { FormRow } from '../tables';
import { createLexemes, createReferenceLexeme } from './createLexemes';
import { createLinks } from './createLinks';
import type { StoredValue } from './encodeMorphology';

const REGULAR_ENGLISH_VERB_ENDING = /(?:..ed|ing|s)$/;
/** With a smaller share of its lemma's evidence, a headword is taken for an inflected form. */
const MIN_LEMMA_EVIDENCE_SHARE = 0.25;

interface Morphology {
  paradigms: LemmaParadigm[];
  irregularRows: FormRow[];
  ownForms: OwnFormRow[];
}

function listIrregularVerbForms(englishRows: FormRow[]): string[] {
  return englishRows
    .filter((row) => row.partOfSpeech === 'verb')
    .flatMap(({ lemma, forms }) =>
      forms.filter((form) => form !== lemma && !REGULAR_ENGLISH_VERB_ENDING.test(form)),
    );
}

function indexReferenceLexemes(ownForms: OwnFormRow[]): Map<string, Lexeme[]> {
  const lexemesByForm = new Map<string, Lexeme[]>();
  for (const row of ownForms.filter(({ kind }) => kind === 'homographs' || kind === 'archaic'))
    for (const form of row.forms) appendValue(lexemesByForm, form, createReferenceLexeme(row));
  return lexemesByForm;
}

function listOwnWords(graph: WordGraph, key: string): Word[] {
  return graph.vocabulary.get(key)?.filter((word) => word.isOwn) ?? [];
}

function isListedInflection(
  graph: WordGraph,
  ownParadigms: ParadigmsByRoot,
  key: string,
  words: Word[],
): boolean {
  if (key.includes(' ') || words.some((word) => word.isOwn)) return false;
  return findLemmaKeys(ownParadigms, key).some((lemmaKey) =>
    listOwnWords(graph, lemmaKey).some(
      (lemma) => sumEvidence(words) < MIN_LEMMA_EVIDENCE_SHARE * lemma.evidence,
    ),
  );
}

/** Yields the `words` table. */
export function* encodeWords(
  graph: WordGraph,
  { paradigms, irregularRows, ownForms }: Morphology,
): Generator<StoredValue> {
  const irregularVerbForms = new Set(graph.language === 'en' ? listIrregularVerbForms(irregularRows) : []);
  const referenceLexemes = indexReferenceLexemes(ownForms);
  const ownParadigms = indexByRoot(paradigms.filter(({ lemma }) => listOwnWords(graph, lemma).length > 0));
  for (const [key, words] of graph.vocabulary) {
    const ownSenses = graph.getOwnSenses(key);
    const spellings = words.map((word) => ({ word, edges: listLabeledEdges(graph, word) }));
    const lexemes = createLexemes({
      spellings,
      ownSenses,
      isIrregularVerbForm: irregularVerbForms.has(key),
      isListedInflection: isListedInflection(graph, ownParadigms, key, words),
    });
    lexemes.push(...(referenceLexemes.get(key) ?? []));
    yield ['words', key, encodeWordRecord(lexemes, createLinks(spellings, ownSenses))];
  }
  for (const [key, lexemes] of referenceLexemes)
    if (!graph.vocabulary.has(key)) yield ['words', key, encodeWordRecord(lexemes, createLinks([], []))];
}
