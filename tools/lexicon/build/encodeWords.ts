import { LANGUAGES, type Language, type PartOfSpeech } from '@glosa/domain';
import {
  encodeWordRecord,
  type Lexeme,
  type Link,
} from '@glosa/server/modules/translation/lexicon/lexiconFormat';
import { addWeight, findHeaviestKey, getOrCreate } from '../collections';
import { toEdgePartOfSpeech } from './addOwnSenses';
import type { StoredValue } from './encodeMorphology';
import type { OwnSense } from './ownEntries';
import type { Word, WordGraph } from './wordGraph';

const MAX_LINKS_PER_LANGUAGE = 20;
const FREQUENCY_COMMONNESS_FACTOR = 0.5;
/** Keeps a headword's own lexemes in the order of their rows. */
const OWN_LEXEME_COMMONNESS_STEP = 0.1;

function createLexemes(key: string, words: Word[], ownSenses: OwnSense[]): Lexeme[] {
  const isPhrase = key.includes(' ');
  const spellingWeights = new Map<PartOfSpeech | null, Map<Word, number>>();
  const getWeights = (partOfSpeech: PartOfSpeech | null): Map<Word, number> =>
    getOrCreate(spellingWeights, isPhrase ? null : partOfSpeech, () => new Map());
  for (const { partOfSpeech } of ownSenses) getWeights(toEdgePartOfSpeech(partOfSpeech));
  const ownLexemeCount = spellingWeights.size;
  for (const word of words) {
    for (const { partOfSpeech, weight } of word.edges) addWeight(getWeights(partOfSpeech), word, weight);
  }

  const lexemes = Array.from(spellingWeights, ([edgePartOfSpeech, weights]): Lexeme => {
    const word = findHeaviestKey(weights) ?? words[0];
    const ownSense = ownSenses.find(
      (sense) => isPhrase || toEdgePartOfSpeech(sense.partOfSpeech) === edgePartOfSpeech,
    );
    const partOfSpeech = ownSense?.partOfSpeech ?? edgePartOfSpeech ?? word?.partOfSpeech ?? null;
    const evidence = [...weights.values()].reduce((sum, weight) => sum + weight, 0);
    return {
      lemma: ownSense?.lemma ?? ownSense?.headword ?? word?.text ?? key,
      partOfSpeech,
      gender: partOfSpeech === 'noun' ? (word?.gender ?? null) : null,
      pronunciation: word?.pronunciation ?? null,
      commonness: Math.log1p(evidence) + FREQUENCY_COMMONNESS_FACTOR * (word?.logFrequency ?? 0),
      isPinned: ownSense?.isPinned ?? false,
    };
  });
  let maxCommonness = Math.max(...lexemes.map(({ commonness }) => commonness));
  lexemes.slice(0, ownLexemeCount).forEach((lexeme, index) => {
    lexeme.commonness = index === 0 ? maxCommonness : Math.min(lexeme.commonness, maxCommonness);
    maxCommonness = lexeme.commonness - OWN_LEXEME_COMMONNESS_STEP;
  });
  return lexemes.sort((left, right) => right.commonness - left.commonness);
}

function createLinks(words: Word[], ownSenses: OwnSense[], language: Language): Link[] {
  const links: Link[] = [];
  const getLink = (text: string, partOfSpeech: PartOfSpeech | null): Link => {
    const storedLink = links.find((link) => link.text === text && link.partOfSpeech === partOfSpeech);
    if (storedLink) return storedLink;
    const link = { text, partOfSpeech, weight: 0, ownRank: 0, backTotal: 0, evidence: 0, frequency: 0 };
    links.push(link);
    return link;
  };

  // Each sense's best translation precedes the second translations.
  ownSenses
    .flatMap(({ cells, partOfSpeech }) =>
      (cells.find((cell) => cell.language === language)?.translations ?? []).map((text, index) => ({
        text,
        partOfSpeech,
        index,
      })),
    )
    .sort((left, right) => left.index - right.index)
    .forEach(({ text, partOfSpeech }, index) => {
      getLink(text, toEdgePartOfSpeech(partOfSpeech)).ownRank ||= index + 1;
    });
  for (const word of words) {
    for (const { target, partOfSpeech, weight } of word.edges) {
      if (target.language !== language) continue;
      const link = getLink(target.text, partOfSpeech);
      link.weight += weight;
      link.backTotal = target.evidenceByLanguage[LANGUAGES.indexOf(word.language)] ?? 0;
      link.evidence = target.evidence;
      link.frequency = target.logFrequency;
    }
  }
  const f = (l: Link): number =>
    (l.weight * l.evidence ** 0.2 * Math.exp(0.15 * l.frequency)) / (l.backTotal + 1) ** 0.3;
  return links
    .sort((left, right) => f(right) - f(left))
    .filter(({ ownRank }, index) => ownRank > 0 || index < MAX_LINKS_PER_LANGUAGE);
}

export function* encodeWords(graph: WordGraph, language: Language): Generator<StoredValue> {
  for (const [key, words] of graph.getVocabulary(language)) {
    const ownSenses = graph.getOwnSenses(language, key);
    yield [
      'words',
      key,
      encodeWordRecord(createLexemes(key, words, ownSenses), (target) =>
        createLinks(words, ownSenses, target),
      ),
    ];
  }
}
