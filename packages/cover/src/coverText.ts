export const COVER_WIDTH = 200;
export const COVER_HEIGHT = 300;

const TEXT_WIDTH = 172;
const TEXT_TOP = 34;
const TITLE_FONT_SIZES = [24, 21, 18, 15];
const MIN_TITLE_FONT_SIZE = 13;
const TITLE_LINE_SPACING = 1.17;
const MAX_TITLE_HEIGHT = 88;
const AUTHOR_FONT_SIZE = 10.5;
const AUTHOR_LINE_HEIGHT = 14;
const AUTHOR_GAP = 20;
const MAX_AUTHOR_LINE_COUNT = 2;
/** Generous mean advances in em, for Literata SemiBold and for spaced Inter capitals. */
const LATIN_TITLE_ADVANCE = 0.58;
const WIDE_TITLE_ADVANCE = 0.72;
const AUTHOR_ADVANCE = 0.78;
const WIDE_TITLE_PATTERN = /\p{Lu}{3}|[\u0400-\u04FF]/u;

/** A line of text centered on the cover's vertical axis. */
export interface CoverTextLine {
  role: 'title' | 'author';
  text: string;
  baseline: number;
  fontSize: number;
  letterSpacing: number;
}

function calculateLineLength(fontSize: number, advance: number): number {
  return Math.floor(TEXT_WIDTH / (fontSize * advance));
}

/** Also breaks at an underscore and after a hyphen, because a title can be a file name. */
function wrapWords(text: string, maxLineLength: number): string[] {
  const lines: string[] = [];
  for (const word of text.match(/[^\s_]+/g) ?? []) {
    for (const { 0: part, index } of word.matchAll(/-*[^-]+-*|-+/g)) {
      const extendedLine = `${lines.at(-1)}${index === 0 ? ' ' : ''}${part}`;
      if (lines.length > 0 && extendedLine.length <= maxLineLength) lines[lines.length - 1] = extendedLine;
      else lines.push(part);
    }
  }
  return lines;
}

/** Wraps `text`, and ends each line that had to be cut with an ellipsis. */
function fitLines(
  text: string,
  maxLineLength: number,
  maxLineCount: number,
): { lines: string[]; isComplete: boolean } {
  const allLines = wrapWords(text, maxLineLength);
  const lines = allLines.slice(0, maxLineCount).map((line, index) => {
    const isCut =
      line.length > maxLineLength || (index === maxLineCount - 1 && allLines.length > maxLineCount);
    return isCut ? `${[...line].slice(0, maxLineLength - 1).join('')}…` : line;
  });
  return { lines, isComplete: allLines.every((line, index) => line === lines[index]) };
}

function layOutTitle(title: string): CoverTextLine[] {
  const advance = WIDE_TITLE_PATTERN.test(title) ? WIDE_TITLE_ADVANCE : LATIN_TITLE_ADVANCE;
  const fitTitle = (size: number): ReturnType<typeof fitLines> =>
    fitLines(
      title,
      calculateLineLength(size, advance),
      Math.floor(MAX_TITLE_HEIGHT / (size * TITLE_LINE_SPACING)),
    );
  const fontSize = TITLE_FONT_SIZES.find((size) => fitTitle(size).isComplete) ?? MIN_TITLE_FONT_SIZE;
  return fitTitle(fontSize).lines.map((text, index) => ({
    role: 'title',
    text,
    baseline: Math.round(TEXT_TOP + fontSize * (1 + index * TITLE_LINE_SPACING)),
    fontSize,
    letterSpacing: 0,
  }));
}

export function layOutCoverText(title: string, author: string): CoverTextLine[] {
  const titleLines = layOutTitle(title);
  const firstBaseline = (titleLines.at(-1)?.baseline ?? TEXT_TOP) + AUTHOR_GAP + AUTHOR_FONT_SIZE / 2;
  const maxLineLength = calculateLineLength(AUTHOR_FONT_SIZE, AUTHOR_ADVANCE);
  const authorLines = fitLines(author.toUpperCase(), maxLineLength, MAX_AUTHOR_LINE_COUNT).lines.map(
    (text, index): CoverTextLine => ({
      role: 'author',
      text,
      baseline: firstBaseline + index * AUTHOR_LINE_HEIGHT,
      fontSize: AUTHOR_FONT_SIZE,
      letterSpacing: 0.8,
    }),
  );
  return [...titleLines, ...authorLines];
}
