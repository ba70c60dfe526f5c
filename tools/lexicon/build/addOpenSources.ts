import { isLanguage, LANGUAGES, type Language, type PartOfSpeech } from '@glosa/domain';
import { getOrCreate } from '../collections';
import { PAIR_SOURCES, type TableLanguage } from '../sources';
import { readPairTable } from '../tables';
import { connectWords, type Word, type WordGraph } from './wordGraph';

const WEIGHT_DECAY_PER_RANK = 0.3;
const BRIDGED_WEIGHT_FACTOR = 0.7;

/** The language that each bridge language connects to all the others. */
const BRIDGED_LANGUAGES: Partial<Record<TableLanguage, Language>> = { ru: 'uk', ca: 'en' };

interface BridgeEdge {
  target: Word;
  partOfSpeech: PartOfSpeech | null;
  weight: number;
}

/** The translations of one Russian or Catalan word. */
interface Bridge {
  bridgedEdges: BridgeEdge[];
  otherEdges: BridgeEdge[];
}

function isCompatible(left: PartOfSpeech | null, right: PartOfSpeech | null): boolean {
  return left === null || right === null || left === right;
}

function connectBridge({ bridgedEdges, otherEdges }: Bridge): void {
  for (const left of bridgedEdges) {
    for (const right of otherEdges) {
      if (!isCompatible(left.partOfSpeech, right.partOfSpeech)) continue;
      // A bridge word with many translations is likely to have many senses.
      const weight = (BRIDGED_WEIGHT_FACTOR * left.weight * right.weight) / Math.sqrt(bridgedEdges.length);
      connectWords(left.target, right.target, right.partOfSpeech ?? left.partOfSpeech, weight);
    }
  }
}

export function addOpenSources(graph: WordGraph): void {
  const bridges = new Map<string, Bridge>();
  const addBridgeEdge = (language: TableLanguage, text: string, edge: BridgeEdge): void => {
    const bridge = getOrCreate(bridges, text, () => ({ bridgedEdges: [], otherEdges: [] }));
    (LANGUAGES[edge.target.languageIndex] === BRIDGED_LANGUAGES[language]
      ? bridge.bridgedEdges
      : bridge.otherEdges
    ).push(edge);
  };
  const findWord = (language: TableLanguage, text: string): Word | null =>
    isLanguage(language) ? graph.getWord(language, text) : null;

  for (const { id, headwordLanguage, translationLanguage, weight: sourceWeight } of PAIR_SOURCES) {
    for (const row of readPairTable(id)) {
      const { partOfSpeech } = row;
      // Mostly the names of villages.
      if (partOfSpeech === 'properNoun' && row.headword === row.translation && headwordLanguage === 'fr')
        continue;
      const weight = sourceWeight / (1 + WEIGHT_DECAY_PER_RANK * row.rank);
      const headword = findWord(headwordLanguage, row.headword);
      const translation = findWord(translationLanguage, row.translation);
      if (headword) {
        headword.gender ??= row.gender;
        headword.pronunciation ??= row.pronunciation;
      }
      if (translation) translation.gender ??= row.translationGender;

      if (headword && translation) connectWords(headword, translation, partOfSpeech, weight);
      else if (headword)
        addBridgeEdge(translationLanguage, row.translation, { target: headword, partOfSpeech, weight });
      else if (translation)
        addBridgeEdge(headwordLanguage, row.headword, { target: translation, partOfSpeech, weight });
    }
  }
  for (const bridge of bridges.values()) connectBridge(bridge);
}
