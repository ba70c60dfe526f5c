import { isLanguage, type Language } from '@glosa/domain';
import { appendValue } from '../collections';
import { PAIR_SOURCES, type TableLanguage } from '../sources';
import { readPairTable, type PairRow } from '../tables';
import type { Word, WordGraph } from './wordGraph';

const WEIGHT_DECAY_PER_RANK = 0.3;
const BRIDGED_WEIGHT_FACTOR = 0.7;

/** Russian connects Ukrainian, and Catalan connects English, to the other languages. */
const BRIDGES: [bridge: TableLanguage, bridged: Language][] = [
  ['ru', 'uk'],
  ['ca', 'en'],
];

interface OrientedRow extends Omit<PairRow, 'rank' | 'translationGender'> {
  translationLanguage: TableLanguage;
  weight: number;
}

/** Yields the rows of the tables that pair `language` with an accepted language, inverted where needed. */
function* readRows(
  language: TableLanguage,
  isAccepted: (other: TableLanguage) => boolean,
): Generator<OrientedRow> {
  for (const source of PAIR_SOURCES) {
    const isInverted = source.translationLanguage === language;
    const translationLanguage = isInverted ? source.headwordLanguage : source.translationLanguage;
    if ((!isInverted && source.headwordLanguage !== language) || !isAccepted(translationLanguage)) continue;
    for (const row of readPairTable(source.id)) {
      yield {
        headword: isInverted ? row.translation : row.headword,
        partOfSpeech: row.partOfSpeech,
        gender: isInverted ? row.translationGender : row.gender,
        pronunciation: isInverted ? null : row.pronunciation,
        translation: isInverted ? row.headword : row.translation,
        translationLanguage,
        weight: source.weight / (1 + WEIGHT_DECAY_PER_RANK * row.rank),
      };
    }
  }
}

function addHeadword(graph: WordGraph, row: OrientedRow): Word {
  const word = graph.ensureWord(row.headword);
  word.gender ??= row.gender;
  word.pronunciation ??= row.pronunciation;
  return word;
}

function addBridgedEdges(graph: WordGraph, bridge: TableLanguage, bridged: Language): void {
  const isBridged = graph.language === bridged;
  const inboundRows = new Map<string, OrientedRow[]>();
  for (const row of readRows(graph.language, (other) => other === bridge))
    appendValue(inboundRows, row.translation, row);
  if (inboundRows.size === 0) return;
  const outboundRows = new Map<string, OrientedRow[]>();
  for (const row of readRows(bridge, (other) => (other === bridged) !== isBridged))
    appendValue(outboundRows, row.headword, row);

  for (const [bridgeWord, leftRows] of inboundRows) {
    const rightRows = outboundRows.get(bridgeWord) ?? [];
    // A bridge word with many translations is likely to have many senses.
    const factor = BRIDGED_WEIGHT_FACTOR / Math.sqrt((isBridged ? leftRows : rightRows).length);
    for (const left of leftRows) {
      for (const right of rightRows) {
        const isMismatch =
          left.partOfSpeech && right.partOfSpeech && left.partOfSpeech !== right.partOfSpeech;
        if (isMismatch || !isLanguage(right.translationLanguage)) continue;
        graph.addEdge(addHeadword(graph, left), {
          target: graph.translations.ensureTranslation(right.translationLanguage, right.translation),
          partOfSpeech: left.partOfSpeech ?? right.partOfSpeech,
          weight: factor * left.weight * right.weight,
        });
      }
    }
  }
}

export function addOpenSources(graph: WordGraph): void {
  for (const row of readRows(graph.language, isLanguage)) {
    const { translationLanguage, translation, partOfSpeech, weight } = row;
    const isEchoedName = partOfSpeech === 'properNoun' && translation === row.headword;
    if (isEchoedName || !isLanguage(translationLanguage)) continue;
    graph.addEdge(addHeadword(graph, row), {
      target: graph.translations.ensureTranslation(translationLanguage, translation),
      partOfSpeech,
      weight,
    });
  }
  for (const [bridge, bridged] of BRIDGES) addBridgedEdges(graph, bridge, bridged);
}
