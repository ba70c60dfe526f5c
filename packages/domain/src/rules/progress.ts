import { z } from 'zod';

const MAX_PERCENT_BEFORE_LAST_PAGE = 99.9;
/** A learner's pace of about 180 words a minute. */
const CHARS_PER_MINUTE = 1000;

/** `<offset>/<charCount>`, or empty for the start of the book. */
export const locatorSchema = z.string().regex(/^(\d{1,10}\/[1-9]\d{0,9})?$/);

interface TextPosition {
  /** The number of characters before the position. */
  offset: number;
  /** The length of the book's text. */
  charCount: number;
}

export interface ReadingPosition extends TextPosition {
  isLastPage: boolean;
}

export function formatLocator({ offset, charCount }: TextPosition): string {
  return `${offset}/${charCount}`;
}

/** Returns the offset of `locator` in a text of `charCount` characters, scaled if the length has changed. */
export function resolveLocator(locator: string, charCount: number): number {
  const [storedOffset, storedCharCount] = locator.split('/').map(Number);
  if (!storedOffset || !storedCharCount) return 0;
  return Math.min(Math.round((storedOffset / storedCharCount) * charCount), charCount - 1);
}

export function calculateProgressPercent({ offset, charCount, isLastPage }: ReadingPosition): number {
  if (isLastPage) return 100;
  return Math.min(Math.round((offset / charCount) * 1000) / 10, MAX_PERCENT_BEFORE_LAST_PAGE);
}

export function estimateReadingMinutes(charCount: number): number {
  return Math.max(1, Math.round(charCount / CHARS_PER_MINUTE));
}
