import type { Block } from '@glosa/book-parser';
import { MAX_LOOKUP_LENGTH, MAX_LOOKUP_WORD_COUNT } from '@glosa/domain';
import { findFloorIndex, findWordAt, tokenizeText, type TextRange } from '@glosa/text';

/** Only this many characters on each side are tokenized, so that a long paragraph costs no more. */
const WINDOW_RADIUS = 2 * MAX_LOOKUP_LENGTH;

export interface BlockSelection {
  blockText: string;
  blockOffset: number;
  /** This range and `tappedOffset` are relative to `blockText`. */
  range: TextRange;
  tappedOffset: number;
}

export function shiftRange({ start, end }: TextRange, distance: number): TextRange {
  return { start: start + distance, end: end + distance };
}

function findWordsAround(text: string, offset: number): TextRange[] {
  const windowStart = Math.max(0, offset - WINDOW_RADIUS);
  return tokenizeText(text.slice(windowStart, offset + WINDOW_RADIUS)).map((word) =>
    shiftRange(word, windowStart),
  );
}

/** Returns the word at `offset`, or the word to which the punctuation at `offset` is attached. */
function findTouchedWord(text: string, offset: number): TextRange | undefined {
  const words = findWordsAround(text, offset);
  const index = findFloorIndex(words, offset, (word) => word.start);
  const [previousWord, nextWord] = [words[index], words[index + 1]];
  if (previousWord && !/[ \t\n]/.test(text.slice(previousWord.end, offset))) return previousWord;
  return nextWord && !/[ \t\n]/.test(text.slice(offset, nextWord.start)) ? nextWord : undefined;
}

export function selectWord(block: Block, bookOffset: number, language: string): BlockSelection | null {
  const offset = bookOffset - block.offset;
  const touchedWord = findTouchedWord(block.text, offset);
  const word = touchedWord && findWordAt(block.text.slice(touchedWord.start, touchedWord.end), 0, language);
  if (!touchedWord || !word) return null;
  const range = shiftRange(word, touchedWord.start);
  const tappedOffset = Math.min(Math.max(offset, range.start), range.end - 1);
  return { blockText: block.text, blockOffset: block.offset, range, tappedOffset };
}

/** Extends a one-word selection towards `bookOffset`, within its block and the limits of a look-up. */
export function extendSelection(anchor: BlockSelection, bookOffset: number): BlockSelection {
  const offset = bookOffset - anchor.blockOffset;
  const words = findWordsAround(anchor.blockText, anchor.tappedOffset);
  const addedWords = [
    ...words.filter(({ start }) => anchor.range.end <= start && start <= offset),
    ...words.filter(({ end }) => offset < end && end <= anchor.range.start).reverse(),
  ];
  let { range } = anchor;
  for (const word of addedWords.slice(0, MAX_LOOKUP_WORD_COUNT - 1)) {
    const extendedRange = { start: Math.min(range.start, word.start), end: Math.max(range.end, word.end) };
    if (extendedRange.end - extendedRange.start <= MAX_LOOKUP_LENGTH) range = extendedRange;
  }
  return { ...anchor, range };
}
