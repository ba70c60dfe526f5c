import type { Block } from '@glosa/book-parser';
import { foldSearchText, type TextRange } from '@glosa/text';
import type { BookSource } from './bookSource';

export const MIN_QUERY_LENGTH = 2;
export const MAX_SEARCH_RESULT_COUNT = 200;
const EXCERPT_LENGTH_BEFORE = 40;
const EXCERPT_LENGTH_AFTER = 90;

/** The range is in book offsets. */
export interface SearchResult extends TextRange {
  textBefore: string;
  matchedText: string;
  textAfter: string;
}

export function foldQuery(query: string): string {
  return foldSearchText(query).replace(/\s+/g, ' ').trim();
}

/** Returns a function from an offset in `foldedText` to the corresponding offset in `text`. */
function createOffsetMapper(text: string, foldedText: string): (foldedOffset: number) => number {
  if (foldedText.length === text.length) return (foldedOffset) => foldedOffset;
  const offsets: number[] = [];
  for (let offset = 0; offset < text.length; offset += 1) {
    offsets.push(...Array<number>(foldSearchText(text.charAt(offset)).length).fill(offset));
  }
  return (foldedOffset) => offsets[foldedOffset] ?? text.length;
}

function createResult({ text, offset }: Block, start: number, end: number): SearchResult {
  const excerptStart = Math.max(0, start - EXCERPT_LENGTH_BEFORE);
  const textBefore = text.slice(excerptStart, start).replace(/\s/g, ' ');
  const textAfter = text.slice(end, end + EXCERPT_LENGTH_AFTER).replace(/\s/g, ' ');
  return {
    start: offset + start,
    end: offset + end,
    textBefore: excerptStart > 0 ? textBefore.replace(/^\S* /, '…') : textBefore,
    matchedText: text.slice(start, end).replace(/\s/g, ' '),
    textAfter: end + EXCERPT_LENGTH_AFTER < text.length ? textAfter.replace(/ \S*$/, '…') : textAfter,
  };
}

function searchBlock(block: Block, foldedQuery: string, maxCount: number): SearchResult[] {
  const foldedText = foldSearchText(block.text).replace(/[\t\n\u00A0]/g, ' ');
  let index = foldedText.indexOf(foldedQuery);
  if (index === -1) return [];
  const mapOffset = createOffsetMapper(block.text, foldedText);
  const results: SearchResult[] = [];
  while (index !== -1 && results.length < maxCount) {
    const endIndex = index + foldedQuery.length;
    results.push(createResult(block, mapOffset(index), mapOffset(endIndex)));
    index = foldedText.indexOf(foldedQuery, endIndex);
  }
  return results;
}

/** Ignores letter case and accents. `onProgress` receives the results so far, after each section with a match. */
export async function searchBook(
  source: BookSource,
  query: string,
  signal: AbortSignal,
  onProgress: (results: SearchResult[]) => void,
): Promise<SearchResult[]> {
  const foldedQuery = foldQuery(query);
  const results: SearchResult[] = [];
  if (foldedQuery.length < MIN_QUERY_LENGTH) return results;
  for (const sectionIndex of source.sectionOffsets.keys()) {
    const { blocks } = await source.readSection(sectionIndex);
    if (signal.aborted) break;
    const previousCount = results.length;
    for (const block of blocks)
      results.push(...searchBlock(block, foldedQuery, MAX_SEARCH_RESULT_COUNT - results.length));
    if (results.length === MAX_SEARCH_RESULT_COUNT) break;
    if (results.length > previousCount) onProgress([...results]);
  }
  return results;
}
