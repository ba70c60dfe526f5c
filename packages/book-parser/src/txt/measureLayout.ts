import { endsSentence, endsWithHyphen, getMatchRatio, isMidClauseBreak } from './lineFeatures';
import type { Line } from './readLines';

/** The typing conventions of a file, or of one batch of a large file. */
export interface TextLayout {
  isHardWrapped: boolean;
  isMostlyVerse: boolean;
  /** A shorter line was ended by the author, not by wrapping. */
  minWrappedLength: number;
  /** The wrapping splits words, so a hyphen at the end of a line is not part of the word. */
  isHyphenated: boolean;
  /** The number of blank lines inside a paragraph: 1 in double-spaced text, otherwise 0. */
  lineSpacing: number;
  /** The usual number of blank lines between paragraphs. */
  paragraphSpacing: number;
  /** The indent of a paragraph's continuation lines. */
  baseIndent: number;
}

interface LineBreak {
  line: Line;
  nextLine: Line;
}

const MAX_SAMPLE_COUNT = 2_000;
/** Lines of verse are shorter than this. Prose that is as narrow is recognized by its exact wrapping. */
const MIN_PROSE_LINE_LENGTH = 48;
const MIN_EXACT_WRAP_SAMPLE_COUNT = 10;
const MIN_EXACT_WRAP_RATIO = 0.95;
const DEFAULT_LINE_LENGTH = 70;
const MIN_WRAPPED_LENGTH_RATIO = 0.78;
const MIN_MID_CLAUSE_RATIO = 0.1;
const MIN_DOUBLE_SPACING_RATIO = 0.9;
const MIN_HYPHENATION_RATIO = 0.1;
/** Unwrapped prose has a sentence end or a blank line at nearly every line break. */
const MIN_VERSE_ENJAMBMENT_RATIO = 0.35;

function getPercentile(values: number[], fraction: number): number {
  return values.sort((first, second) => first - second)[Math.floor((values.length - 1) * fraction)] ?? 0;
}

function sampleLineBreaks(lines: readonly Line[]): LineBreak[] {
  // An odd step does not alias with couplets and quatrains.
  const step = Math.ceil(lines.length / MAX_SAMPLE_COUNT) | 1;
  const lineBreaks: LineBreak[] = [];
  for (let index = 0; index < lines.length; index += step) {
    const [line, nextLine] = lines.slice(index, index + 2);
    if (line && nextLine) lineBreaks.push({ line, nextLine });
  }
  return lineBreaks;
}

/** Tests whether each line ends only because the next word would not fit. */
function isWrappedExactly(lineBreaks: readonly LineBreak[]): boolean {
  const width = getPercentile(
    lineBreaks.map(({ line }) => line.text.length),
    0.9,
  );
  const isFull = ({ line, nextLine }: LineBreak): boolean =>
    line.indent + line.text.length + `${nextLine.text} `.indexOf(' ') >= width;
  return (
    lineBreaks.length >= MIN_EXACT_WRAP_SAMPLE_COUNT &&
    getMatchRatio(lineBreaks, isFull) >= MIN_EXACT_WRAP_RATIO
  );
}

export function measureLayout(lines: readonly Line[]): TextLayout {
  const lineBreaks = sampleLineBreaks(lines);
  const wraps = lineBreaks.filter(({ line, nextLine }) => isMidClauseBreak(line.text, nextLine.text));
  const lineLength = getPercentile(
    wraps.map(({ line }) => line.text.length),
    0.5,
  );
  const isHardWrapped =
    wraps.length > lineBreaks.length * MIN_MID_CLAUSE_RATIO &&
    (lineLength >= MIN_PROSE_LINE_LENGTH || isWrappedExactly(wraps));
  const isDoubleSpaced =
    isHardWrapped &&
    getMatchRatio(wraps, ({ nextLine }) => nextLine.precedingBlankCount === 1) > MIN_DOUBLE_SPACING_RATIO;
  const lineSpacing = isDoubleSpaced ? 1 : 0;
  const blankCounts = lineBreaks
    .map(({ nextLine }) => nextLine.precedingBlankCount)
    .filter((count) => count > lineSpacing);
  const hyphenCount = wraps.filter(({ line }) => endsWithHyphen(line.text)).length;
  const enjambmentRatio = getMatchRatio(
    lineBreaks,
    ({ line, nextLine }) => nextLine.precedingBlankCount === 0 && !endsSentence(line.text),
  );
  return {
    isHardWrapped,
    isMostlyVerse: !isHardWrapped && enjambmentRatio >= MIN_VERSE_ENJAMBMENT_RATIO,
    minWrappedLength: (isHardWrapped ? lineLength : DEFAULT_LINE_LENGTH) * MIN_WRAPPED_LENGTH_RATIO,
    isHyphenated: hyphenCount > 1 && hyphenCount > wraps.length * MIN_HYPHENATION_RATIO,
    lineSpacing,
    paragraphSpacing: getPercentile(blankCounts, 0.25),
    baseIndent: getPercentile(
      wraps.map(({ nextLine }) => nextLine.indent),
      0.5,
    ),
  };
}
