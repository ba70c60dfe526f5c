import { findFloorIndex, type TextRange } from '@glosa/text';
import type { Hyphenator } from './layoutOptions';
import type { StyledText } from './styledText';
import { findCharacterBreaks, findDashBreaks, findHyphenationBreaks, type WordBreak } from './wordBreaks';

export const HYPHEN = '-';
/** A justified line is hyphenated only if its gaps would otherwise be wider than this. */
const MAX_UNHYPHENATED_GAP_EM = 0.5;
/** Bounds the characters measured per line, which keeps text without spaces linear in its length. */
const MAX_WORD_LENGTH = 200;

export interface ParagraphStyle {
  left: number;
  width: number;
  firstLineIndent: number;
  /** The indent of the lines after the first. */
  hangingIndent: number;
  align: 'left' | 'center' | 'right' | 'justify';
  lineHeight: number;
  hyphenateWord: Hyphenator | null;
}

/** A line's range in its `StyledText`. */
export interface LineRange extends TextRange {
  indent: number;
  addsHyphen: boolean;
  /** True before a forced line break and at the end of the text. */
  isLast: boolean;
}

interface LineEnd {
  end: number;
  addsHyphen: boolean;
}

function measureWordPart(styledText: StyledText, start: number, { length, addsHyphen }: WordBreak): number {
  const end = start + length;
  return styledText.getSpans(start, end).reduce((width, span) => {
    const suffix = addsHyphen && span.end === end ? HYPHEN : '';
    return width + span.font.measureText(styledText.text.slice(span.start, span.end) + suffix);
  }, 0);
}

/** Returns the last of `breaks` at which the word from `start` fits `availableWidth`. */
function findFittingBreak(
  styledText: StyledText,
  start: number,
  breaks: WordBreak[],
  availableWidth: number,
): LineEnd | undefined {
  breaks.sort((first, second) => first.length - second.length);
  const index = findFloorIndex(breaks, availableWidth, (wordBreak) =>
    measureWordPart(styledText, start, wordBreak),
  );
  const fittingBreak = breaks[index];
  return fittingBreak && { end: start + fittingBreak.length, addsHyphen: fittingBreak.addsHyphen };
}

function breakWord(
  styledText: StyledText,
  word: TextRange,
  availableWidth: number,
  hyphenateWord: Hyphenator | null,
): LineEnd | undefined {
  const wordText = styledText.text.slice(word.start, word.end);
  const breaks = findDashBreaks(wordText);
  if (hyphenateWord) breaks.push(...findHyphenationBreaks(wordText, hyphenateWord));
  return breaks.length > 0 ? findFittingBreak(styledText, word.start, breaks, availableWidth) : undefined;
}

/** Takes at least one character, so that every line advances. */
function breakAtCharacter(styledText: StyledText, word: TextRange, availableWidth: number): LineEnd {
  const breaks = findCharacterBreaks(styledText.text.slice(word.start, word.end));
  const firstBreak = { end: word.start + (breaks[0]?.length ?? 1), addsHyphen: false };
  return findFittingBreak(styledText, word.start, breaks, availableWidth) ?? firstBreak;
}

/** Fills one line greedily with the words of `range`. */
function findLineEnd(
  styledText: StyledText,
  range: TextRange,
  width: number,
  style: ParagraphStyle,
): LineEnd {
  const { text, spaceWidth, baseFont, measureRange } = styledText;
  let availableWidth = width;
  let wordCount = 0;
  let end = range.start;
  for (let start = range.start; start < range.end; start = end + 1) {
    const limit = Math.min(range.end, start + MAX_WORD_LENGTH);
    const wordLength = text.slice(start, limit).indexOf(' ');
    const wordEnd = wordLength === -1 ? limit : start + wordLength;
    const wordWidth = wordEnd - start === MAX_WORD_LENGTH ? Infinity : measureRange(start, wordEnd);
    if (wordWidth > availableWidth) {
      const word = { start, end: wordEnd };
      if (wordCount === 0) {
        return (
          breakWord(styledText, word, width, style.hyphenateWord) ?? breakAtCharacter(styledText, word, width)
        );
      }
      const gap = spaceWidth + (availableWidth + spaceWidth) / Math.max(1, wordCount - 1);
      const isLoose = style.align === 'justify' && gap > MAX_UNHYPHENATED_GAP_EM * baseFont.size;
      const lineEnd = breakWord(styledText, word, availableWidth, isLoose ? style.hyphenateWord : null);
      return lineEnd ?? { end, addsHyphen: false };
    }
    availableWidth -= wordWidth + spaceWidth;
    wordCount += 1;
    end = wordEnd;
  }
  return { end, addsHyphen: false };
}

function skipSpaces(text: string, start: number, end: number): number {
  let offset = start;
  while (offset < end && text[offset] === ' ') offset += 1;
  return offset;
}

/** Wraps `range`, which must hold no line feed. An empty range gives one empty line. */
export function* breakLines(
  styledText: StyledText,
  range: TextRange,
  style: ParagraphStyle,
): Generator<LineRange, void> {
  let start = skipSpaces(styledText.text, range.start, range.end);
  let indent = style.firstLineIndent;
  do {
    const { end, addsHyphen } = findLineEnd(
      styledText,
      { start, end: range.end },
      style.width - indent,
      style,
    );
    const nextStart = skipSpaces(styledText.text, end, range.end);
    yield { start, end, indent, addsHyphen, isLast: nextStart === range.end };
    start = nextStart;
    indent = style.hangingIndent;
  } while (start < range.end);
}
