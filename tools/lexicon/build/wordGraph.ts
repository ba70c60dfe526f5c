import { LANGUAGES, type Gender, type Language, type PartOfSpeech } from '@glosa/domain';
import { appendValue, getOrCreate } from '../collections';
import type { OwnSense } from './ownEntries';

/** A word of another language. */
export interface Translation {
  /** An index into `LANGUAGES`. */
  languageIndex: number;
  text: string;
  partsOfSpeech: PartOfSpeech[];
  /** The summed weight of the edges that lead to it. */
  evidence: number;
  /** The factor by which it is likelier than its edges' weights say. Set by `assignPriors`. */
  prior: number;
}

/** One dictionary row's vote. */
export interface Edge {
  target: Translation;
  partOfSpeech: PartOfSpeech | null;
  weight: number;
}

/** One spelling. `Essen` and `essen` are two words with one look-up key. */
export interface Word {
  key: string;
  text: string;
  gender: Gender | null;
  pronunciation: string | null;
  /** True when an own row attests the word as a lemma. */
  isOwn: boolean;
  edges: Edge[];
  /** The summed weight of `edges`. */
  evidence: number;
  /** Those of `edges`, the heaviest first. Set by `assignPartsOfSpeech`. */
  partsOfSpeech: PartOfSpeech[];
  /** Set by `assignFrequencies`. Null for a word without a listed form. */
  logFrequency: number | null;
}

/** Words by look-up key. */
export type Vocabulary = Map<string, Word[]>;

/** The words of `language`, with their edges into all other languages. */
export class WordGraph {
  readonly vocabulary: Vocabulary = new Map();
  readonly translations = new Map<Language, Map<string, Translation>>();
  private readonly ownSenses = new Map<string, OwnSense[]>();

  constructor(readonly language: Language) {}

  addOwnSense(sense: OwnSense): void {
    appendValue(this.ownSenses, sense.headword.toLowerCase(), sense);
  }

  /** Returns the own rows whose headword has the look-up key `key`, in rank order. */
  getOwnSenses(key: string): OwnSense[] {
    return this.ownSenses.get(key) ?? [];
  }

  *listWords(): Generator<Word> {
    for (const words of this.vocabulary.values()) yield* words;
  }

  getWord(text: string): Word {
    const key = text.toLowerCase();
    const words = this.vocabulary.get(key);
    const storedWord = words?.find((word) => word.text === text);
    if (storedWord) return storedWord;
    const word: Word = {
      key,
      text,
      gender: null,
      pronunciation: null,
      isOwn: false,
      edges: [],
      evidence: 0,
      partsOfSpeech: [],
      logFrequency: null,
    };
    if (words) words.push(word);
    else this.vocabulary.set(key, [word]);
    return word;
  }

  getTranslation(language: Language, text: string): Translation {
    const translations = getOrCreate(this.translations, language, () => new Map());
    return getOrCreate(translations, text, () => ({
      languageIndex: LANGUAGES.indexOf(language),
      text,
      partsOfSpeech: [],
      evidence: 0,
      // After an integer, a fraction would make V8 change the layout of every translation.
      prior: NaN,
    }));
  }
}

export function addEdge(word: Word, edge: Edge): void {
  const { target, partOfSpeech, weight } = edge;
  word.edges.push(edge);
  word.evidence += weight;
  target.evidence += weight;
  // `concat` allocates the exact length, and a spread reserves 16 further elements for each translation.
  if (partOfSpeech && !target.partsOfSpeech.includes(partOfSpeech))
    target.partsOfSpeech = target.partsOfSpeech.concat(partOfSpeech);
}

export function sumWeights(edges: Edge[], partOfSpeech: PartOfSpeech | null): number {
  return edges.reduce((sum, edge) => (edge.partOfSpeech === partOfSpeech ? sum + edge.weight : sum), 0);
}

export function hasPartOfSpeech(words: Word[], partOfSpeech: PartOfSpeech): boolean {
  return words.some((word) => word.partsOfSpeech.includes(partOfSpeech));
}

export function sumEvidence(words: Word[] = []): number {
  return words.reduce((sum, word) => sum + word.evidence, 0);
}
