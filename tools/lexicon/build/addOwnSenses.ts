import type { PartOfSpeech } from '@glosa/domain';
import { isGrammarNote } from '@glosa/translator';
import type { OwnSense } from './ownEntries';
import { addEdge, connectWords, type WordGraph } from './wordGraph';

/** An own row outvotes one open dictionary, but not several that agree. */
const OWN_WEIGHT = 2;
/** Two translations of one headword match each other less closely than they match it. */
const PIVOTED_WEIGHT_FACTOR = 0.6;
const WEIGHT_DECAY_PER_TRANSLATION = 0.7;
const WEIGHT_DECAY_PER_SENSE = 0.25;

/** The open dictionaries do not distinguish phrasal verbs and idioms. */
export function toEdgePartOfSpeech(partOfSpeech: PartOfSpeech): PartOfSpeech | null {
  if (partOfSpeech === 'idiom') return null;
  return partOfSpeech === 'phrasalVerb' ? 'verb' : partOfSpeech;
}

/** Connects every two words of a row that differ in language, since all its cells share a sense. */
export function addOwnSenses(graph: WordGraph, senses: OwnSense[]): void {
  for (const sense of senses) {
    const headword = graph.getWord(sense.language, sense.headword);
    const senseIndex = graph.getOwnSenses(sense.language, sense.headword.toLowerCase()).length;
    const senseWeight = OWN_WEIGHT / (1 + WEIGHT_DECAY_PER_SENSE * senseIndex);
    graph.addOwnSense(sense);

    const partOfSpeech = toEdgePartOfSpeech(sense.partOfSpeech);
    const translations = sense.cells.flatMap(({ language, translations: texts }) =>
      texts
        .filter((text) => !isGrammarNote(text))
        .map((text, index) => ({
          word: graph.getWord(language, text),
          share: 1 / (1 + WEIGHT_DECAY_PER_TRANSLATION * index),
        })),
    );
    if (!sense.isInvertible) {
      for (const { word, share } of translations) addEdge(headword, word, partOfSpeech, senseWeight * share);
      continue;
    }
    translations.forEach(({ word, share }, index) => {
      connectWords(headword, word, partOfSpeech, senseWeight * share);
      for (const other of translations.slice(index + 1)) {
        if (other.word.languageIndex === word.languageIndex) continue;
        connectWords(
          word,
          other.word,
          partOfSpeech,
          senseWeight * share * other.share * PIVOTED_WEIGHT_FACTOR,
        );
      }
    });
  }
}
