import type { Block } from '@glosa/book-parser';
import { calculateSpaceBefore } from './blockStyles';
import type { LayoutOptions } from './layoutOptions';
import { createImageRow, createSeparatorRow } from './objectRows';
import type { PositionedRow, Row } from './row';
import { createTableRows } from './tableRows';
import { createTextRows } from './textRows';

export interface PageRows {
  rows: PositionedRow[];
  /** The book offset at which the next page starts; null for the last page. */
  nextStart: number | null;
}

function createRows(block: Block, previousBlock: Block | undefined, options: LayoutOptions): Iterable<Row> {
  switch (block.type) {
    case 'image':
      return [createImageRow(block, options)];
    case 'separator':
      return [createSeparatorRow(block, options)];
    case 'table':
      return createTableRows(block, options);
    default:
      return createTextRows(block, previousBlock, options);
  }
}

function getBottom(rows: PositionedRow[]): number {
  const lastRow = rows[rows.length - 1];
  return lastRow ? lastRow.top + lastRow.height : 0;
}

/** Removes the headings at the end of `rows`, if they fit `maxHeight`, and returns them moved to the top. */
function takeTrailingHeadings(rows: PositionedRow[], maxHeight: number): PositionedRow[] {
  const headingIndex = rows.findLastIndex(({ row }) => !row.keepsWithNext) + 1;
  const headingTop = rows[headingIndex]?.top;
  if (headingIndex === 0 || headingTop === undefined || getBottom(rows) - headingTop > maxHeight) return [];
  return rows.splice(headingIndex).map((heading) => ({ ...heading, top: heading.top - headingTop }));
}

/** Fills pages one at a time, so that the cost of a page does not depend on the text after it. */
export function* breakPages(blocks: Block[], options: LayoutOptions): Generator<PageRows, void> {
  let rows: PositionedRow[] = [];
  let previousBlock: Block | undefined;
  for (const block of blocks) {
    let spaceBefore = calculateSpaceBefore(block, previousBlock, options);
    for (const row of createRows(block, previousBlock, options)) {
      const maxBottom = options.height - spaceBefore - row.minHeight;
      if (rows.length > 0 && getBottom(rows) > maxBottom) {
        const headings = takeTrailingHeadings(rows, maxBottom);
        yield { rows, nextStart: (headings[0]?.row ?? row).start };
        rows = headings;
        if (rows.length === 0) spaceBefore = 0;
      }
      const top = getBottom(rows) + spaceBefore;
      rows.push({ row, top, height: Math.max(row.minHeight, Math.min(row.height, options.height - top)) });
      spaceBefore = 0;
    }
    previousBlock = block;
  }
  yield { rows, nextStart: null };
}
