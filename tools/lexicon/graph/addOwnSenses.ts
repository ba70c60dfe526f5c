import type { Language, PartOfSpeech } from '@glosa/domain';
import { isGrammarNote } from '@glosa/translator';
import { capitalizeText } from '../capitalizeText';
import { addWeight } from '../collections';
import type { OwnSense } from '../own/ownEntries';
import type { WordGraph } from './wordGraph';

/** An own row outvotes one open dictionary, but not several that agree. */
const OWN_WEIGHT = 2;
/** A row lists its headword's main senses, which need not be those of its translations. */
const INVERTED_WEIGHT_FACTOR = 0.7;
/** A rare headword is seldom the best translation of its own translations. */
const RARE_HEADWORD_SHARE = 0.5;
/** English has rows of its own, so the gloss of a rare word should not make `appoint` mean `ustanowić`. */
const RARE_ENGLISH_GLOSS_WEIGHT_FACTOR = 0.25;
const WEIGHT_DECAY_PER_TRANSLATION = 0.7;
const WEIGHT_DECAY_PER_SENSE = 0.25;

/** The open dictionaries do not distinguish phrasal verbs and idioms. */
export function toEdgePartOfSpeech(partOfSpeech: PartOfSpeech): PartOfSpeech | null {
  if (partOfSpeech === 'idiom') return null;
  return partOfSpeech === 'phrasalVerb' ? 'verb' : partOfSpeech;
}

interface Term {
  language: Language;
  text: string;
  share: number;
}

function listTerms({ language, headword, cells }: OwnSense, headwordShare: number): Term[] {
  const terms = [{ language, text: headword, share: headwordShare }];
  for (const cell of cells) {
    let index = 0;
    for (const text of cell.translations) {
      if (isGrammarNote(text)) continue;
      terms.push({ language: cell.language, text, share: 1 / (1 + WEIGHT_DECAY_PER_TRANSLATION * index++) });
    }
  }
  return terms;
}

/** All cells of a row share a sense, so each of the graph's words in it translates as every other cell. */
function addSenseEdges(graph: WordGraph, sense: OwnSense, weight: number): void {
  const partOfSpeech = toEdgePartOfSpeech(sense.partOfSpeech);
  const terms = listTerms(sense, sense.isRare && sense.language !== graph.language ? RARE_HEADWORD_SHARE : 1);
  for (const source of terms.filter(({ language }) => language === graph.language)) {
    const word = graph.ensureWord(source.text);
    // English cells hold many participles and comparatives that are no lemmas: `covered`, `greater`.
    word.isOwn ||= graph.language !== 'en' || sense.language === 'en';
    for (const { language, text, share } of terms) {
      if (language === graph.language) continue;
      graph.addEdge(word, {
        target: graph.translations.ensureTranslation(language, text),
        partOfSpeech,
        weight: weight * source.share * share,
      });
    }
  }
}

export function addOwnSenses(graph: WordGraph, senses: OwnSense[]): void {
  const senseCounts = new Map<string, number>();
  for (const sense of senses) {
    const headwordId = `${sense.language}|${sense.headword}`;
    const weight = OWN_WEIGHT / (1 + WEIGHT_DECAY_PER_SENSE * (senseCounts.get(headwordId) ?? 0));
    addWeight(senseCounts, headwordId, 1);
    if (sense.language === graph.language) {
      graph.addOwnSense(sense);
      addSenseEdges(graph, sense, weight);
    } else if (sense.isInvertible && sense.cells.some(({ language }) => language === graph.language)) {
      const isRareEnglishGloss = sense.isRare && graph.language === 'en';
      const factor = isRareEnglishGloss ? RARE_ENGLISH_GLOSS_WEIGHT_FACTOR : INVERTED_WEIGHT_FACTOR;
      addSenseEdges(graph, sense, weight * factor);
    }
  }
}

/** Keeps the graph from storing later edges, from any source, to a dialect or offensive headword of `senses`. */
export function excludeSourceOnlyHeadwords(graph: WordGraph, senses: OwnSense[]): void {
  for (const { language, headword } of senses.filter((sense) => sense.isSourceOnly)) {
    for (const text of [headword.toLowerCase(), capitalizeText(headword)])
      graph.translations.ensureTranslation(language, text).isExcluded = true;
  }
}
