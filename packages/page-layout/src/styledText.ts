import type { Link, StyledRun, TableBlock, TextBlock } from '@glosa/book-parser';
import { findFloorIndex, type TextRange } from '@glosa/text';
import { createFont, type Font, type FontStyle } from './font';
import type { LayoutOptions } from './layoutOptions';

const SCRIPT_SCALE = 0.7;
const BASELINE_SHIFTS_EM = { super: -0.35, sub: 0.15 };

export interface Span extends TextRange {
  font: Font;
  baselineShift: number;
  link: Link | undefined;
}

/** A block's text with its fonts. Offsets are relative to `text`. */
export interface StyledText {
  text: string;
  /** The book offset of `text`. */
  offset: number;
  baseFont: Font;
  spaceWidth: number;
  /** Splits a range at each change of style. */
  getSpans: (start: number, end: number) => Span[];
  measureRange: (start: number, end: number) => number;
}

function getRunEnd(run: StyledRun): number {
  return run.end;
}

export function createStyledText(
  block: TextBlock | TableBlock,
  baseStyle: FontStyle,
  options: LayoutOptions,
): StyledText {
  const { text, offset, runs = [] } = block;
  const baseFont = createFont(baseStyle, options);
  const runFonts = new Map<StyledRun, Font>();

  function getRunFont(run: StyledRun): Font {
    const size = baseStyle.size * (run.script ? SCRIPT_SCALE : 1);
    const font =
      runFonts.get(run) ??
      createFont({ size, isBold: baseStyle.isBold || run.isBold, isItalic: run.isItalic }, options);
    runFonts.set(run, font);
    return font;
  }

  function createSpan(start: number, end: number, run?: StyledRun): Span {
    const baselineShift = run?.script ? BASELINE_SHIFTS_EM[run.script] * baseFont.size : 0;
    return { start, end, font: run ? getRunFont(run) : baseFont, baselineShift, link: run?.link };
  }

  function getSpans(start: number, end: number): Span[] {
    const spans: Span[] = [];
    let runIndex = findFloorIndex(runs, start, getRunEnd) + 1;
    for (let spanStart = start; spanStart < end;) {
      const run = runs[runIndex];
      const isInRun = run !== undefined && run.start <= spanStart;
      const spanEnd = Math.min(end, isInRun ? run.end : (run?.start ?? end));
      spans.push(createSpan(spanStart, spanEnd, isInRun ? run : undefined));
      if (isInRun) runIndex += 1;
      spanStart = spanEnd;
    }
    return spans;
  }

  function measureRange(start: number, end: number): number {
    if (runs.length === 0) return baseFont.measureText(text.slice(start, end));
    let width = 0;
    for (const span of getSpans(start, end)) width += span.font.measureText(text.slice(span.start, span.end));
    return width;
  }

  return { text, offset, baseFont, spaceWidth: baseFont.measureText(' '), getSpans, measureRange };
}

/** Returns the ranges between the occurrences of `separator`, a single character, in `range` of `text`. */
export function splitRange(text: string, range: TextRange, separator: string): TextRange[] {
  let start = range.start;
  return text
    .slice(range.start, range.end)
    .split(separator)
    .map((part) => {
      const partRange = { start, end: start + part.length };
      start = partRange.end + 1;
      return partRange;
    });
}

/** Returns the non-empty ranges between spaces. */
export function splitWords(text: string, range: TextRange): TextRange[] {
  return splitRange(text, range, ' ').filter(({ start, end }) => start < end);
}
