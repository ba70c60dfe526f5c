import type { ImportTask } from '../importTask';
import { parseHeadingLabel } from './headingLabels';
import { endsSentence, getMatchRatio, startsInLowerCase } from './lineFeatures';
import type { TextLayout } from './measureLayout';
import type { Line } from './readLines';

export interface Paragraph {
  type: 'paragraph' | 'verse' | 'quote' | 'heading';
  lines: Line[];
  /** A value of `HEADING_RANK`. */
  rank?: number;
}

const MAX_VERSE_LINE_LENGTH = 100;
const MAX_WRAPPED_LINE_LENGTH = 260;
/** Bounds the work of one step in a file without blank lines. */
const MAX_GROUP_LINE_COUNT = 400;
const MIN_STANZA_LINE_COUNT = 4;
/** Fewer full lines of prose can all start with a name by chance. */
const MIN_FULL_STANZA_LINE_COUNT = 6;
const MAX_VERSE_LOWER_CASE_RATIO = 0.15;
const MAX_VERSE_SENTENCE_RATIO = 0.7;
const MAX_VERSE_FULL_LINE_RATIO = 1 / 3;
/** Typists wrap unevenly, so inside a sentence a line of this fraction of the minimum counts as full. */
const RAGGED_WRAP_TOLERANCE = 0.8;
const CLAUSE_END = /[,;]$/;
const DIALOGUE_DASH = /^(?:[—–]|--?\s)/;

function isFullLine({ text }: Line, layout: TextLayout, tolerance = 1): boolean {
  return text.length >= layout.minWrappedLength * tolerance && text.length <= MAX_WRAPPED_LINE_LENGTH;
}

function isIndented(lines: readonly Line[], layout: TextLayout): boolean {
  return lines.length > 1 && lines.every((line) => line.indent > layout.baseIndent);
}

function isVerse(lines: readonly Line[], layout: TextLayout): boolean {
  if (lines.length < 2) return false;
  const brokenLines = lines.slice(0, -1);
  const isCapitalized =
    getMatchRatio(lines.slice(1), (line) => startsInLowerCase(line.text)) < MAX_VERSE_LOWER_CASE_RATIO;
  if (lines.some((line) => line.text.length > MAX_VERSE_LINE_LENGTH)) {
    // A line of free verse can be as long as a paragraph, but a paragraph does not end inside a sentence.
    return layout.isMostlyVerse && isCapitalized && brokenLines.some((line) => CLAUSE_END.test(line.text));
  }
  const hasShortLines = (tolerance: number): boolean =>
    getMatchRatio(brokenLines, (line) => isFullLine(line, layout, tolerance)) < MAX_VERSE_FULL_LINE_RATIO;
  if (layout.isMostlyVerse || (layout.isHardWrapped && isIndented(lines, layout)))
    return isCapitalized || hasShortLines(1);

  const isWrappedLikeProse = layout.isHardWrapped && brokenLines.every((line) => isFullLine(line, layout));
  if (isWrappedLikeProse && lines.length < MIN_FULL_STANZA_LINE_COUNT) return false;

  // Two or three lines of prose can be short, or start with capitals, by chance.
  const isStanzaShaped =
    lines.length >= MIN_STANZA_LINE_COUNT
      ? isCapitalized || hasShortLines(RAGGED_WRAP_TOLERANCE)
      : isCapitalized && hasShortLines(RAGGED_WRAP_TOLERANCE);
  // One sentence to a line is dialogue, or a run of short paragraphs.
  return (
    isStanzaShaped &&
    getMatchRatio(brokenLines, (line) => endsSentence(line.text)) <= MAX_VERSE_SENTENCE_RATIO
  );
}

function isContinuation(
  line: Line,
  previousLine: Line,
  continuationIndent: number,
  layout: TextLayout,
): boolean {
  if (startsInLowerCase(line.text)) return previousLine.text.length <= MAX_WRAPPED_LINE_LENGTH;
  // A first-line indent and a hanging indent both mark a new paragraph.
  if (Math.abs(line.indent - continuationIndent) > 1) return false;
  if (endsSentence(previousLine.text)) {
    return layout.isHardWrapped && isFullLine(previousLine, layout) && !DIALOGUE_DASH.test(line.text);
  }
  return (
    isFullLine(previousLine, layout, RAGGED_WRAP_TOLERANCE) &&
    (layout.isHardWrapped || previousLine.text.length <= MAX_VERSE_LINE_LENGTH)
  );
}

function splitProse(lines: readonly Line[], layout: TextLayout): Paragraph[] {
  const continuationLine = lines.find((line, index) => index > 0 && startsInLowerCase(line.text));
  const continuationIndent = continuationLine?.indent ?? layout.baseIndent;
  const type = continuationLine && isIndented(lines, layout) ? 'quote' : 'paragraph';
  const paragraphs: Paragraph[] = [];
  let paragraphLines: Line[] = [];
  let previousLine: Line | undefined;
  for (const line of lines) {
    if (!previousLine || !isContinuation(line, previousLine, continuationIndent, layout)) {
      paragraphLines = [];
      paragraphs.push({ type, lines: paragraphLines });
    }
    paragraphLines.push(line);
    previousLine = line;
  }
  return paragraphs;
}

function splitBody(lines: Line[], layout: TextLayout): Paragraph[] {
  return isVerse(lines, layout) ? [{ type: 'verse', lines }] : splitProse(lines, layout);
}

/** Separates a chapter label from a title or a text that follows it without a blank line. */
function splitGroup(lines: Line[], layout: TextLayout): Paragraph[] {
  const firstLine = lines[0];
  const label =
    firstLine && lines.length > 1 && !isFullLine(firstLine, layout) && parseHeadingLabel(firstLine.text);
  if (!label || (label.type === 'numeral' && label.hasTitle)) return splitBody(lines, layout);
  const isContentsList =
    parseHeadingLabel(lines[1]?.text ?? '')?.rank === label.rank && label.type !== 'name';
  if (isContentsList) return splitBody(lines, layout);
  return [{ type: 'paragraph', lines: [firstLine] }, ...splitBody(lines.slice(1), layout)];
}

/** Splits at blank lines into groups, and each group into paragraphs of prose or one stanza. */
export async function splitParagraphs(
  lines: readonly Line[],
  layout: TextLayout,
  task: ImportTask,
): Promise<Paragraph[]> {
  const paragraphs: Paragraph[] = [];
  let group: Line[] = [];
  const endGroup = (): void => {
    paragraphs.push(...splitGroup(group, layout));
    group = [];
  };
  await task.visitItems(lines, (line) => {
    if (line.precedingBlankCount > layout.lineSpacing) endGroup();
    if (group.push(line) < MAX_GROUP_LINE_COUNT) return;
    endGroup();
    // The last paragraph may continue, so it starts the next group.
    if ((paragraphs.at(-1)?.lines.length ?? 0) < MAX_GROUP_LINE_COUNT / 2)
      group = paragraphs.pop()?.lines ?? [];
  });
  endGroup();
  return paragraphs;
}
