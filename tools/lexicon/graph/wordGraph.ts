import type { Gender, Language, PartOfSpeech } from '@glosa/domain';
import { appendValue } from '../collections';
import type { OwnSense } from '../own/ownEntries';
import { EdgeTable, NO_EDGE, type Edge } from './edgeTable';
import { TranslationTable } from './translationTable';

/** One spelling. `Essen` and `essen` are two words with one look-up key. */
export interface Word {
  key: string;
  text: string;
  gender: Gender | null;
  pronunciation: string | null;
  /** True when an own row attests the word as a lemma. */
  isOwn: boolean;
  /** Identifies its list in the `EdgeTable`. */
  lastEdgeOffset: number;
  /** The summed weight of its edges. */
  evidence: number;
  /** Those of its edges, the heaviest first. Set by `assignPartsOfSpeech`. */
  partsOfSpeech: PartOfSpeech[];
  /** Set by `assignFrequencies`. Null for a word without a listed form. */
  logFrequency: number | null;
}

/** Words by look-up key. */
export type Vocabulary = Map<string, Word[]>;

/** The words of `language`, with their edges into all other languages. */
export class WordGraph {
  readonly vocabulary: Vocabulary = new Map();
  readonly wordsByText = new Map<string, Word>();
  readonly translations = new TranslationTable();
  private readonly edges = new EdgeTable(this.translations);
  private readonly ownSenses = new Map<string, OwnSense[]>();

  constructor(readonly language: Language) {}

  addOwnSense(sense: OwnSense): void {
    appendValue(this.ownSenses, sense.headword.toLowerCase(), sense);
  }

  /** Returns the own rows whose headword has the look-up key `key`, in rank order. */
  getOwnSenses(key: string): OwnSense[] {
    return this.ownSenses.get(key) ?? [];
  }

  ensureWord(text: string): Word {
    const storedWord = this.wordsByText.get(text);
    if (storedWord) return storedWord;
    const lowerCaseText = text.toLowerCase();
    const word: Word = {
      // Reusing `text` saves a string and the calculation of its hash.
      key: lowerCaseText === text ? text : lowerCaseText,
      text,
      gender: null,
      pronunciation: null,
      isOwn: false,
      lastEdgeOffset: NO_EDGE,
      evidence: 0,
      partsOfSpeech: [],
      logFrequency: null,
    };
    this.wordsByText.set(text, word);
    appendValue(this.vocabulary, word.key, word);
    return word;
  }

  deleteHeadword(key: string): void {
    for (const { text } of this.vocabulary.get(key) ?? []) this.wordsByText.delete(text);
    this.vocabulary.delete(key);
  }

  /** An edge to an excluded translation only adds to the evidence. */
  addEdge(word: Word, edge: Edge): void {
    const { target, partOfSpeech, weight } = edge;
    word.evidence += weight;
    if (target.isExcluded) return;
    word.lastEdgeOffset = this.edges.appendEdge(word.lastEdgeOffset, edge);
    target.evidence += weight;
    if (partOfSpeech) this.translations.addPartOfSpeech(target, partOfSpeech);
  }

  listEdges(word: Word): Edge[] {
    return this.edges.listEdges(word.lastEdgeOffset);
  }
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
