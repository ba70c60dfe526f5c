import type { Gender, Language, PartOfSpeech } from '@glosa/domain';
import { appendValue, getOrCreate } from '../collections';
import type { OwnSense } from './ownEntries';

/** One dictionary row's vote, seen from one of its two words. */
export interface Edge {
  target: Word;
  partOfSpeech: PartOfSpeech | null;
  weight: number;
}

/** One spelling. `Essen` and `essen` are two words with one look-up key. */
export interface Word {
  language: Language;
  text: string;
  gender: Gender | null;
  pronunciation: string | null;
  edges: Edge[];
  /** The part of speech with the most votes. Set by `summarizeEdges`. */
  partOfSpeech: PartOfSpeech | null;
  /** The summed weight of `edges`. Set by `summarizeEdges`. */
  evidence: number;
  evidenceByLanguage: number[];
  /** Set by `assignFrequencies`. */
  logFrequency: number;
}

export class WordGraph {
  private readonly ownSenses = new Map<string, OwnSense[]>();
  private readonly vocabularies = new Map<Language, Vocabulary>();

  getVocabulary(language: Language): Vocabulary {
    return getOrCreate(this.vocabularies, language, () => new Map());
  }

  addOwnSense(sense: OwnSense): void {
    appendValue(this.ownSenses, `${sense.language}|${sense.headword.toLowerCase()}`, sense);
  }

  /** Returns the own rows whose headword has the look-up key `key`, in rank order. */
  getOwnSenses(language: Language, key: string): OwnSense[] {
    return this.ownSenses.get(`${language}|${key}`) ?? [];
  }

  getWord(language: Language, text: string): Word {
    const vocabulary = this.getVocabulary(language);
    const key = text.toLowerCase();
    const words = vocabulary.get(key) ?? [];
    const storedWord = words.find((word) => word.text === text);
    if (storedWord) return storedWord;
    const word: Word = {
      language,
      text,
      gender: null,
      pronunciation: null,
      edges: [],
      partOfSpeech: null,
      evidence: 0,
      evidenceByLanguage: [],
      logFrequency: 0,
    };
    vocabulary.set(key, words.concat(word));
    return word;
  }
}

/** One language's words by look-up key. */
export type Vocabulary = Map<string, Word[]>;

export function connectWords(
  left: Word,
  right: Word,
  partOfSpeech: PartOfSpeech | null,
  weight: number,
): void {
  left.edges.push({ target: right, partOfSpeech, weight });
  right.edges.push({ target: left, partOfSpeech, weight });
}

export function hasPartOfSpeech(words: Word[], partOfSpeech: PartOfSpeech | null): boolean {
  return words.some(({ edges }) => edges.some((edge) => edge.partOfSpeech === partOfSpeech));
}
