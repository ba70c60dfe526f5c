import { LANGUAGES, type Gender, type Language, type PartOfSpeech } from '@glosa/domain';
import { appendValue, getOrCreate } from '../collections';
import type { OwnSense } from './ownEntries';

export const VOTES_PER_WEIGHT = 100;

/** One dictionary row's vote, seen from one of its two words. */
export interface Edge {
  target: Word;
  partOfSpeech: PartOfSpeech | null;
  /** In multiples of 1 / VOTES_PER_WEIGHT. V8 would allocate a fraction separately, for millions of edges. */
  votes: number;
}

/** One spelling. `Essen` and `essen` are two words with one look-up key. */
export interface Word {
  /** An index into `LANGUAGES`. */
  languageIndex: number;
  key: string;
  text: string;
  gender: Gender | null;
  pronunciation: string | null;
  edges: Edge[];
  /** Those of `edges`, the heaviest first. Set by `summarizeEdges`, as are the two fields below. */
  partsOfSpeech: PartOfSpeech[];
  /** The summed weight of `edges`. */
  evidence: number;
  votesByLanguage: number[];
  /** Set by `assignFrequencies`. */
  logFrequency: number;
}

/** One language's words by look-up key. */
export type Vocabulary = Map<string, Word[]>;

export class WordGraph {
  private readonly ownSenses = new Map<Language, Map<string, OwnSense[]>>();
  private readonly vocabularies = new Map<Language, Vocabulary>();

  getVocabulary(language: Language): Vocabulary {
    return getOrCreate(this.vocabularies, language, () => new Map());
  }

  addOwnSense(sense: OwnSense): void {
    const sensesByKey = getOrCreate(this.ownSenses, sense.language, () => new Map());
    appendValue(sensesByKey, sense.headword.toLowerCase(), sense);
  }

  /** Returns the own rows whose headword has the look-up key `key`, in rank order. */
  getOwnSenses(language: Language, key: string): OwnSense[] {
    return this.ownSenses.get(language)?.get(key) ?? [];
  }

  getWord(language: Language, text: string): Word {
    const vocabulary = this.getVocabulary(language);
    const key = text.toLowerCase();
    const words = vocabulary.get(key);
    const storedWord = words?.find((word) => word.text === text);
    if (storedWord) return storedWord;
    const word: Word = {
      languageIndex: LANGUAGES.indexOf(language),
      key,
      text,
      gender: null,
      pronunciation: null,
      edges: [],
      partsOfSpeech: [],
      evidence: 0,
      votesByLanguage: LANGUAGES.map(() => 0),
      logFrequency: 0,
    };
    if (words) words.push(word);
    else vocabulary.set(key, [word]);
    return word;
  }
}

export function addEdge(source: Word, target: Word, partOfSpeech: PartOfSpeech | null, weight: number): void {
  source.edges.push({ target, partOfSpeech, votes: Math.ceil(weight * VOTES_PER_WEIGHT) | 0 });
}

export function connectWords(
  left: Word,
  right: Word,
  partOfSpeech: PartOfSpeech | null,
  weight: number,
): void {
  addEdge(left, right, partOfSpeech, weight);
  addEdge(right, left, partOfSpeech, weight);
}

export function hasPartOfSpeech(words: Word[], partOfSpeech: PartOfSpeech): boolean {
  return words.some((word) => word.partsOfSpeech.includes(partOfSpeech));
}
