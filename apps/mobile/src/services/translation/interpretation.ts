import { MAX_LOOKUP_LENGTH, type LexicalEntry, type WordGrammar } from '@glosa/domain';
import { cleanLookupText, type TextRange } from '@glosa/text';

export interface TextSelection {
  /** The text of the block that contains the selection. */
  blockText: string;
  /** The selected word or phrase, as offsets into `blockText`. */
  range: TextRange;
  /** The tapped character, as an offset into `blockText`. It chooses the part of a hyphenated compound. */
  tappedOffset: number;
}

/** One way to read a selection: as an expression, as one of its homographs, as one of its parts, or word by word. */
export interface Interpretation {
  /** The words as the book has them, cut to the length that a saved word can have. */
  text: string;
  /** Where they are in the selection's `blockText`. */
  ranges: TextRange[];
  /** Null for a word-by-word gloss and for untranslated text. */
  grammar: WordGrammar | null;
  /** The best first. Empty for untranslated text. */
  translations: string[];
  /** False when the sentence or the tapped position favors another interpretation. */
  fitsContext: boolean;
}

const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

function readText(blockText: string, ranges: TextRange[]): string {
  const words = cleanLookupText(ranges.map(({ start, end }) => blockText.slice(start, end)).join(' '));
  return words.slice(0, MAX_LOOKUP_LENGTH).replace(TRAILING_HIGH_SURROGATE, '');
}

export function createInterpretation(
  blockText: string,
  ranges: TextRange[],
  entry?: LexicalEntry,
): Interpretation {
  const text = readText(blockText, ranges);
  if (!entry) return { text, ranges, grammar: null, translations: [], fitsContext: true };
  const { lemma, partOfSpeech, gender, pronunciation, forms, translations } = entry;
  return {
    text,
    ranges,
    grammar: { lemma, partOfSpeech, gender, pronunciation, forms },
    translations,
    fitsContext: true,
  };
}

export function isWordByWord({ grammar, translations }: Interpretation): boolean {
  return grammar === null && translations.length > 0;
}
