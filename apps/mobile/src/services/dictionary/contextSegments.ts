import type { SavedWord } from '@glosa/domain';
import { normalizeLookupKey, type TextRange } from '@glosa/text';

export interface ContextSegment {
  text: string;
  isMarked: boolean;
}

/** Unlike a token, a run ends at an apostrophe or a hyphen, so that `homme` is found in `l’homme`. */
const LETTER_RUN_PATTERN = /[\p{L}\p{N}\p{M}]+/gu;

/** Tolerates unordered, overlapping and out-of-bounds `ranges`, which the record's schema allows. */
function splitAtRanges(text: string, ranges: TextRange[]): ContextSegment[] {
  const segments: ContextSegment[] = [];
  let offset = 0;
  for (const range of [...ranges].sort((left, right) => left.start - right.start)) {
    const start = Math.max(range.start, offset);
    if (range.end <= start) continue;
    segments.push(
      { text: text.slice(offset, start), isMarked: false },
      { text: text.slice(start, range.end), isMarked: true },
    );
    offset = range.end;
  }
  segments.push({ text: text.slice(offset), isMarked: false });
  return segments.filter((segment) => segment.text !== '');
}

function listLetterRuns(text: string): (TextRange & { key: string })[] {
  return Array.from(text.matchAll(LETTER_RUN_PATTERN), ({ 0: run, index }) => ({
    key: normalizeLookupKey(run),
    start: index,
    end: index + run.length,
  }));
}

function findOccurrences(context: string, phrase: string): TextRange[] {
  const contextRuns = listLetterRuns(context);
  const phraseRuns = listLetterRuns(phrase);
  return contextRuns.flatMap(({ start }, firstIndex) => {
    const lastRun = contextRuns[firstIndex + phraseRuns.length - 1];
    const isMatch = phraseRuns.every(({ key }, index) => contextRuns[firstIndex + index]?.key === key);
    return lastRun && isMatch ? [{ start, end: lastRun.end }] : [];
  });
}

/** Marks the occurrence that the user saved. */
export function splitContext({ context, contextRanges }: SavedWord): ContextSegment[] {
  return splitAtRanges(context, contextRanges);
}

/** Also marks the word's other occurrences, which would disclose the answer of a cloze card. */
export function splitClozeContext({ text, context, contextRanges }: SavedWord): ContextSegment[] {
  return splitAtRanges(context, [...findOccurrences(context, text), ...contextRanges]);
}
